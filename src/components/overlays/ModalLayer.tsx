import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

type ModalLayerProps = { accessibilityLabel: string; onClose: () => void; children: ReactNode };

/** A backdrop under `children`. A tap on it, Android back and the escape gesture call `onClose`. */
export function ModalLayer({
  accessibilityLabel,
  onClose,
  children,
}: ModalLayerProps): ReactElement {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A screen reader does not notice a view that opens without a native modal.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(accessibilityLabel);
  }, [accessibilityLabel]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityLabel={accessibilityLabel}
      onAccessibilityEscape={onClose}
      className="flex-1"
    >
      <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-black/60"
        />
      </Animated.View>
      {children}
    </View>
  );
}
