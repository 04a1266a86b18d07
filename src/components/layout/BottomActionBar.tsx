import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBarRegistration } from '@/components/overlays/toastClearance';

export function BottomActionBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  const isFocused = useIsFocused();
  useBottomBarRegistration(isFocused ? contentHeight : 0);

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        className="gap-2 px-4 py-3"
      >
        {children}
      </View>
    </View>
  );
}
