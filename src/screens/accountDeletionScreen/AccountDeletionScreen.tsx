import type { ReactElement } from 'react';
import { View } from 'react-native';

export function AccountDeletionScreen(): ReactElement {
  return <View />;
}
