import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from './types';

/** `push`, `replace` and `popTo` exist only inside a screen; elsewhere use `navigate`. */
export function useAppNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
