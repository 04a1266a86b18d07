import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ReportScreen(): ReactElement {
  return <View />;
}
