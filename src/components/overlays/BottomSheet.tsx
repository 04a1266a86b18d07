import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { scheduleOnRN } from 'react-native-worklets';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';

import { ModalLayer } from './ModalLayer';
import { Portal } from './Portal';
import { useBottomBarRegistration } from './toastClearance';

type SheetPanelProps = {
  onClose: () => void;
  title: string;
  /** Shown between the title and the close button. */
  headerAction?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** When false, the sheet takes its maximum height and `children` fill it. */
  isScrollable?: boolean;
  children: ReactNode;
};

type BottomSheetProps = SheetPanelProps & { isVisible: boolean };

const TOP_MARGIN = 24;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  useBottomBarRegistration(height);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      className="gap-2 px-4 pb-3 pt-1"
    >
      {children}
    </View>
  );
}

function SheetPanel({
  onClose,
  title,
  headerAction,
  footer,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  // On a phone, one descendant with flexGrow stretches a content-sized view to the available height.
  const sizeStyle = { flexShrink: 1, flexGrow: isScrollable ? 0 : 1 };

  // An earlier toast would cover the sheet's actions.
  useEffect(() => {
    Toast.hide();
  }, []);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0));
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_MARGIN }}
    >
      <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={sizeStyle}>
        <Animated.View style={[sizeStyle, dragStyle]}>
          <View
            className="rounded-t-sheet border-t border-border bg-background"
            style={[sizeStyle, { paddingBottom: insets.bottom }]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="gap-1 pb-2 pl-4 pr-2 pt-2.5">
                <View className="h-1 w-11 self-center rounded-full bg-border-strong" />
                <View className="flex-row items-center">
                  <AppText variant="heading" weight="extrabold" className="flex-1">
                    {title}
                  </AppText>
                  {headerAction}
                  <RoundButton
                    icon={X}
                    size="small"
                    accessibilityLabel={t('common.close')}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={sizeStyle}
                contentContainerClassName="gap-4 px-4 pb-4"
              >
                {children}
              </ScrollView>
            ) : (
              <View className="flex-1 gap-4 px-4 pb-4">{children}</View>
            )}
            {footer ? <SheetFooter>{footer}</SheetFooter> : null}
          </View>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** `children` mount when the sheet opens, so their state starts fresh each time. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactElement | null {
  // The portal lies above every screen, including one that a notification opens meanwhile.
  const isScreenFocused = useIsFocused();
  if (!isVisible || !isScreenFocused) return null;

  return (
    <Portal>
      <ModalLayer accessibilityLabel={panelProps.title} onClose={panelProps.onClose}>
        <SheetPanel {...panelProps} />
      </ModalLayer>
    </Portal>
  );
}
