import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

/** Drawn back to front, each rotated around the stem's base. */
const LEAVES = [
  { angle: -58, scale: 0.72, color: '#2E8862' },
  { angle: 56, scale: 0.76, color: '#2E8862' },
  { angle: -28, scale: 0.92, color: '#1E7550' },
  { angle: 29, scale: 0.95, color: '#1E7550' },
  { angle: 0, scale: 1.05, color: '#44A27B' },
];

export function PlantIllustration(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 168" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={168} fill="#F7D9A8" />
      <Circle cx={80} cy={74} r={58} fill="#FBE8C6" />
      <Rect y={138} width={160} height={30} fill="#EBC287" />
      <Ellipse cx={84} cy={151} rx={32} ry={5} fill="#D3A566" />
      {LEAVES.map(({ angle, scale, color }) => (
        <G key={angle} transform={`translate(80 108) rotate(${angle}) scale(${scale})`}>
          <Path d="M0-20c-19-16-17-44 0-62 17 18 19 46 0 62z" fill={color} />
          <Path d="M0 0v-24" stroke={color} strokeWidth={3} />
          <Path
            d="M0-24v-44m0 32l-7-9m7-2l7-9"
            stroke="#BFE8D2"
            strokeWidth={1.3}
            strokeLinecap="round"
          />
        </G>
      ))}
      <Path d="M55 114h50l-6 33q-1 4-5 4H66q-4 0-5-4z" fill="#D2693C" />
      <Path d="M55 114h50l-1 7H56z" fill="#B4522B" />
      <Rect x={50} y={103} width={60} height={14} rx={4} fill="#E27E4F" />
    </Svg>
  );
}
