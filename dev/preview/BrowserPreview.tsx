import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { PhoneFrame } from './PhoneFrame';
import { SimulatedSafeArea } from './SimulatedSafeArea';

const MAX_PHONE_WIDTH = 500;

/** Shows the app as on a phone: in a frame when the window is wide, and always with safe areas. */
export function BrowserPreview({ children }: PropsWithChildren): ReactElement {
  // Decided once, because moving the app into the frame would restart it.
  const [isWideWindow] = useState(() => Dimensions.get('window').width > MAX_PHONE_WIDTH);

  return isWideWindow ? <PhoneFrame /> : <SimulatedSafeArea>{children}</SimulatedSafeArea>;
}
