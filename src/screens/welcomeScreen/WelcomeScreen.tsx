import type { ReactElement } from 'react';
import { View } from 'react-native';

export function WelcomeScreen(): ReactElement {
  return <View />;
}
