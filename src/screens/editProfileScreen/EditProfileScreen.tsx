import type { ReactElement } from 'react';
import { View } from 'react-native';

export function EditProfileScreen(): ReactElement {
  return <View />;
}
