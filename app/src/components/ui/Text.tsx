import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { getTextStyle, useColor, type ColorToken, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  textAlign?: TextStyle['textAlign'];
  flex?: number;
  /** Text shrinks and wraps inside a row by default; pass 0 for a price or a time. */
  flexShrink?: number;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = '$text',
  textAlign,
  flex,
  flexShrink = 1,
  style,
  ...textProps
}: TextProps) {
  const layoutStyle = { color: useColor(color), textAlign, flex, flexShrink };
  return (
    <NativeText
      {...textProps}
      // Unlike `View`, React Native's `Text` does not read `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[getTextStyle(variant), layoutStyle, style]}
    />
  );
}
