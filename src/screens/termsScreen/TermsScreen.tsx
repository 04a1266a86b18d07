import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TermsScreen(): ReactElement {
  return <View />;
}
