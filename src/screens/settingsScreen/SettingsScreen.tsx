import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SettingsScreen(): ReactElement {
  return <View />;
}
