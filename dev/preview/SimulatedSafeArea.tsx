import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const NOTCHED_PHONE_MIN_HEIGHT = 700;
const NOTCHED_PHONE_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS: EdgeInsets = { top: 24, right: 0, bottom: 16, left: 0 };

/** A browser reports no insets, which would hide content that lies under the system bars. */
export function SimulatedSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <View style={styles.screen}>
          {children}
          <View style={styles.homeIndicator} />
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  homeIndicator: {
    position: 'absolute',
    bottom: 6,
    alignSelf: 'center',
    width: 128,
    height: 5,
    borderRadius: 3,
    backgroundColor: '#8A908A',
    pointerEvents: 'none',
  },
});
