import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProfileSetupScreen(): ReactElement {
  return <View />;
}
