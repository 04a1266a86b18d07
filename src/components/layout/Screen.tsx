import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomActionBar } from './BottomActionBar';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollableBody } from './ScrollableBody';

type ScreenProps = ScreenHeaderProps & {
  /** The content of the bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** Scrolls and pads `children`. Otherwise they fill the screen without padding. */
  isScrollable?: boolean;
  /** With `isScrollable`, the height that stays visible between the focused field and the keyboard. */
  focusedFieldMargin?: number;
  children: ReactNode;
};

export function Screen({
  footer,
  isScrollable = false,
  focusedFieldMargin,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ScreenBackground>
      <View style={{ paddingTop: insets.top }}>
        <ScreenHeader {...headerProps} />
      </View>
      {isScrollable ? (
        <ScrollableBody footer={footer} focusedFieldMargin={focusedFieldMargin}>
          {children}
        </ScrollableBody>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Boolean(footer)}
          // The keyboard covers the inset by which BottomActionBar is already padded.
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <View className="flex-1">{children}</View>
          {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
        </KeyboardAvoidingView>
      )}
    </ScreenBackground>
  );
}
