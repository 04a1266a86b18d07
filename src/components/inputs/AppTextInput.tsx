import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type AppTextInputProps = TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> };

/** A TextInput with the theme's font and colors. Its container draws the border and focus. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colorScheme, colors } = useTheme();

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      selectionColor={colors.brand}
      style={[
        {
          color: colors.foreground,
          fontFamily: FONT_FAMILIES.medium,
          fontSize: 16,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
