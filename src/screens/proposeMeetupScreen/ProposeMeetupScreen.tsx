import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProposeMeetupScreen(): ReactElement {
  return <View />;
}
