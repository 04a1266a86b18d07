import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { PhoneFrame } from './PhoneFrame';
import { SimulatedSafeArea } from './SimulatedSafeArea';

const MAX_PHONE_WIDTH = 500;
/** On a phone, an input has no focus outline, and a multiline one grows with its text. */
const PHONE_INPUT_CSS = 'input, textarea { outline: none } textarea { field-sizing: content }';

/** Shows the app as on a phone: in a frame when the window is wide, and always with safe areas. */
export function BrowserPreview({ children }: PropsWithChildren): ReactElement {
  // Decided once, because moving the app into the frame would restart it.
  const [isWideWindow] = useState(() => Dimensions.get('window').width > MAX_PHONE_WIDTH);

  if (isWideWindow) return <PhoneFrame />;

  return (
    <SimulatedSafeArea>
      <style>{PHONE_INPUT_CSS}</style>
      {children}
    </SimulatedSafeArea>
  );
}
