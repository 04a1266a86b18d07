import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
};

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

export function AppText({
  variant = 'body',
  color = 'foreground',
  weight = TEXT_VARIANTS[variant].weight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight];

  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color: colors[color], fontFamily, fontSize, lineHeight }, style]}
      {...textProps}
    />
  );
}
