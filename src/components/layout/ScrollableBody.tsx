import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { SCREEN_MARGIN } from '@/theme/layout';

import { BottomActionBar } from './BottomActionBar';

type ScrollableBodyProps = { footer?: ReactNode; focusedFieldMargin?: number; children: ReactNode };

/** Leaves room for the error message under the focused field. */
const DEFAULT_FOCUSED_FIELD_MARGIN = 48;

/** Scrolling screen content that keeps the focused field and `footer` above the keyboard. */
export function ScrollableBody({
  footer,
  focusedFieldMargin = DEFAULT_FOCUSED_FIELD_MARGIN,
  children,
}: ScrollableBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight - insets.bottom : 0) + focusedFieldMargin}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="grow gap-4 px-4"
          style={{ paddingBottom: footer ? SCREEN_MARGIN : bottomClearance }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomActionBar>{footer}</BottomActionBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
