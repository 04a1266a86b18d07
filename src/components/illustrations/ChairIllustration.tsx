import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export function ChairIllustration(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 196" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={196} fill="#F6E9D8" />
      <Rect y={150} width={160} height={46} fill="#D9B48A" />
      <Rect y={145} width={160} height={6} fill="#FFF8EE" />
      <Rect x={108} y={12} width={34} height={26} rx={2} fill="#FFF8EE" />
      <Path d="M112 34l9-12 6 7 4-4 7 9z" fill="#7DB99B" />
      <Circle cx={133} cy={20} r={3} fill="#F2B544" />
      <Ellipse cx={80} cy={174} rx={62} ry={11} fill="#C39A6C" />
      <Path d="M56 138l-3 26m51-26l3 26" stroke="#6B4226" strokeWidth={5} strokeLinecap="round" />
      <Path d="M44 138l-7 37m79-37l7 37" stroke="#8E5A33" strokeWidth={6} strokeLinecap="round" />
      <Path d="M40 72q0-24 24-24h32q24 0 24 24v52H40z" fill="#5B83B0" />
      <Path d="M47 74q0-19 19-19h28q19 0 19 19v44H47z" fill="#6F97C4" />
      <Circle cx={64} cy={73} r={2} fill="#4A6F99" />
      <Circle cx={80} cy={71} r={2} fill="#4A6F99" />
      <Circle cx={96} cy={73} r={2} fill="#4A6F99" />
      <Path d="M64 88q16 3 31-3 0 16 5 29-17-1-32 4 1-16-4-30z" fill="#FFD66B" />
      <Rect x={34} y={124} width={92} height={20} rx={8} fill="#4A6F99" />
      <Rect x={42} y={113} width={76} height={19} rx={9} fill="#86ABD4" />
      <Rect x={26} y={96} width={20} height={46} rx={10} fill="#5B83B0" />
      <Rect x={114} y={96} width={20} height={46} rx={10} fill="#5B83B0" />
    </Svg>
  );
}
