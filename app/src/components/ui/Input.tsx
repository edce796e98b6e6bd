import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { BareInput, type BareInputProps } from './BareInput';
import type { IconName } from './Icon';
import { InputFrame } from './InputFrame';

export interface InputProps extends BareInputProps {
  hasError?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
}

export function Input({ hasError, icon, trailing, onFocus, onBlur, ...inputProps }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} hasError={hasError} icon={icon}>
      <BareInput
        {...inputProps}
        style={inputProps.multiline && styles.multiline}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: size.multilineInput,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
