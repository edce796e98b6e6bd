import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'subtitle'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  /** The mutation that `onConfirm` starts. The sheet shows its progress and its failure. */
  mutation?: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  mutation,
  onClose,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function closeSheet() {
    if (mutation?.error) mutation.reset();
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      footer={
        <>
          <ErrorBanner error={mutation?.error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={mutation?.isPending}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="tonal" onPress={closeSheet} />
        </>
      }
    >
      <Text color="$textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
