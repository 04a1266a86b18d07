import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const DECK_PATH =
  'M80 20c16 0 21 26 21 62 0 30-5 48-8 66-3 16-23 16-26 0-3-18-8-36-8-66 0-36 5-62 21-62z';

export function SkateboardIllustration(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 180" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={180} fill="#3C4553" />
      <Path
        d="M-20 60L70-20M-20 140L170-30M-10 212L190 32M80 212l110-98"
        stroke="#E9E6E0"
        strokeWidth={24}
      />
      <G transform="rotate(12 80 90)">
        <Path d={DECK_PATH} transform="translate(6 6)" fill="#14211A" opacity={0.3} />
        <Path
          d="M57 44v10m46-10v10M59 122v10m42-10v10"
          stroke="#FFD66B"
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Path d={DECK_PATH} fill="#EF5548" />
        <Path d="M76 66v44m8-44v44" stroke="#FFF3E6" strokeWidth={3.5} strokeLinecap="round" />
        <Circle cx={75} cy={44} r={1.8} fill="#8F241C" />
        <Circle cx={85} cy={44} r={1.8} fill="#8F241C" />
        <Circle cx={75} cy={53} r={1.8} fill="#8F241C" />
        <Circle cx={85} cy={53} r={1.8} fill="#8F241C" />
        <Circle cx={75} cy={123} r={1.8} fill="#8F241C" />
        <Circle cx={85} cy={123} r={1.8} fill="#8F241C" />
        <Circle cx={75} cy={132} r={1.8} fill="#8F241C" />
        <Circle cx={85} cy={132} r={1.8} fill="#8F241C" />
      </G>
    </Svg>
  );
}
