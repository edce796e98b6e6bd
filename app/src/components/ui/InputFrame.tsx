import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { borderWidth } from '@/theme';

import { Icon, type IconName } from './Icon';

const HORIZONTAL_PADDING = 14;

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  icon?: IconName;
  children: ReactNode;
}

export function InputFrame({
  isFocused = false,
  hasError = false,
  icon,
  children,
}: InputFrameProps) {
  const frameWidth = isFocused || hasError ? borderWidth.strong : borderWidth.thin;
  return (
    <XStack
      minHeight="$controlLarge"
      paddingHorizontal={HORIZONTAL_PADDING - frameWidth}
      gap="$sm"
      alignItems="center"
      borderRadius="$input"
      borderWidth={frameWidth}
      borderColor={hasError ? '$danger' : isFocused ? '$primary' : '$outline'}
      backgroundColor="$surface"
    >
      {icon && <Icon name={icon} />}
      {children}
    </XStack>
  );
}
