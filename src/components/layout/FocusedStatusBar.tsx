import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Overrides the theme's status bar style only while this screen is in front. */
export function FocusedStatusBar({ style }: { style: StatusBarStyle }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
