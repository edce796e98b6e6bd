import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getTextStyle, useActiveColorScheme, usePalette } from '@/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the app's type and colours, and no frame. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  // On iOS a line height moves the text of a single-line input off its centre.
  const { lineHeight, ...textStyle } = getTextStyle(inputProps.multiline ? 'body' : 'value');
  return (
    <TextInput
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accent}
      keyboardAppearance={colorScheme}
      {...inputProps}
      style={[
        styles.input,
        textStyle,
        inputProps.multiline && { lineHeight },
        { color: palette.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
