import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

import { FieldError } from './FieldError';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  errorMessage?: string;
  /** Content at the end of the label's line, such as a counter or a link. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  isOptional = false,
  errorMessage,
  labelAccessory,
  children,
}: FieldLayoutProps) {
  const { t } = useTranslation('ui');
  return (
    <YStack gap="$sm">
      <XStack gap="$md" alignItems="center" justifyContent="space-between">
        <Text variant="label">{isOptional ? t('optional', { label }) : label}</Text>
        {labelAccessory}
      </XStack>
      {children}
      {errorMessage ? (
        <FieldError label={label} message={errorMessage} />
      ) : hint ? (
        <Text variant="caption" color="$textSecondary">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}
