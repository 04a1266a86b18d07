import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PrivacyScreen(): ReactElement {
  return <View />;
}
