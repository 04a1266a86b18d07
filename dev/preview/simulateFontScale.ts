import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns, which is how react-native-web defines Text and TextInput. */
type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Draws text as a phone does at a larger system text size, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  // react-native-web resets fontScale on each resize, then calls this listener before the app's.
  function reportFontScale(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
