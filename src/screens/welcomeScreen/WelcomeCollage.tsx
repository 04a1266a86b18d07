import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChairIllustration } from '@/components/illustrations/ChairIllustration';
import { PlantIllustration } from '@/components/illustrations/PlantIllustration';
import { SkateboardIllustration } from '@/components/illustrations/SkateboardIllustration';
import { ModeBadge } from '@/components/listings/ModeBadge';
import type { ListingMode } from '@/services/apis/schema.generated';
import { FLOATING_SHADOW } from '@/theme/tokens';

type CollageCard = {
  Illustration: ComponentType;
  mode?: ListingMode;
  /** Fractions of the collage's side. */
  frame: { left: number; top: number; width: number; height: number };
  rotate: string;
};

const CARDS: CollageCard[] = [
  {
    Illustration: ChairIllustration,
    mode: 'swap',
    frame: { left: 0.03, top: 0.07, width: 0.47, height: 0.57 },
    rotate: '-8deg',
  },
  {
    Illustration: SkateboardIllustration,
    frame: { left: 0.53, top: 0.04, width: 0.44, height: 0.5 },
    rotate: '7deg',
  },
  {
    Illustration: PlantIllustration,
    mode: 'donation',
    frame: { left: 0.35, top: 0.49, width: 0.44, height: 0.46 },
    rotate: '3deg',
  },
];

/** Three tilted cards in the largest square that fits the height left by the text and buttons. */
export function WelcomeCollage(): ReactElement {
  const [side, setSide] = useState(0);

  return (
    <View
      aria-hidden
      className="mx-3 min-h-40 grow items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height))}
    >
      <View className="absolute" style={{ width: side, height: side }}>
        {CARDS.map(({ Illustration, mode, frame, rotate }) => (
          <View
            key={rotate}
            className="absolute rounded-card bg-white p-1"
            style={{
              left: frame.left * side,
              top: frame.top * side,
              width: frame.width * side,
              height: frame.height * side,
              transform: [{ rotate }],
              boxShadow: FLOATING_SHADOW,
            }}
          >
            <View className="flex-1 overflow-hidden rounded-input">
              <Illustration />
            </View>
            {mode && (
              <View className="absolute -left-1.5 -top-2">
                <ModeBadge mode={mode} />
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
