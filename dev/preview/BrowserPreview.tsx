import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { PhoneFrame } from './PhoneFrame';
import { SimulatedSafeArea } from './SimulatedSafeArea';

const MAX_PHONE_WIDTH = 500;
/** A phone's multiline input grows with its text; a browser's needs this rule. */
const GROWING_TEXT_AREA_CSS = 'textarea { field-sizing: content }';

/** Shows the app as on a phone: in a frame when the window is wide, and always with safe areas. */
export function BrowserPreview({ children }: PropsWithChildren): ReactElement {
  // Decided once, because moving the app into the frame would restart it.
  const [isWideWindow] = useState(() => Dimensions.get('window').width > MAX_PHONE_WIDTH);

  if (isWideWindow) return <PhoneFrame />;

  return (
    <SimulatedSafeArea>
      <style>{GROWING_TEXT_AREA_CSS}</style>
      {children}
    </SimulatedSafeArea>
  );
}
