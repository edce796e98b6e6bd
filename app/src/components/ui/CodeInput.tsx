import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { borderWidth, COMPACT_FONT_SCALE_LIMIT } from '@/theme';

import { BareInput } from './BareInput';
import { Text } from './Text';

const CODE_LENGTH = 6;

interface CodeInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  /** Receives upper-case text without spaces or punctuation. */
  onChangeText: (code: string) => void;
  isNumeric?: boolean;
  hasError?: boolean;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** One invisible input lies over the cells, so paste and SMS autofill work as in any field. */
export function CodeInput({
  label,
  value,
  onChangeText,
  isNumeric = false,
  hasError = false,
  ...inputProps
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function changeCode(text: string) {
    const code = text.toUpperCase().replace(isNumeric ? /\D/g : /[^A-Z0-9]/g, '');
    onChangeText(code.slice(0, CODE_LENGTH));
  }

  return (
    <YStack>
      <XStack aria-hidden gap="$sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <YStack
            key={index}
            flex={1}
            height="$codeCell"
            alignItems="center"
            justifyContent="center"
            borderRadius="$input"
            borderWidth={hasError || index === activeIndex ? borderWidth.strong : borderWidth.thin}
            borderColor={hasError ? '$danger' : index === activeIndex ? '$primary' : '$outline'}
            backgroundColor={index === activeIndex && !value[index] ? '$accentTonal' : '$surface'}
          >
            <Text variant="display" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {value[index]}
            </Text>
          </YStack>
        ))}
      </XStack>
      <BareInput
        {...inputProps}
        aria-label={label}
        value={value}
        onChangeText={changeCode}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode={isNumeric ? 'numeric' : 'text'}
        autoComplete={isNumeric ? 'one-time-code' : 'off'}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.overlay]}
      />
    </YStack>
  );
}

// iOS sends no touches to a view whose opacity is below 0.01.
const styles = StyleSheet.create({ overlay: { opacity: 0.02, color: 'transparent' } });
