import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function BottomActionBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}
