import { XStack } from '@tamagui/stacks';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useCountdown } from '@/hooks/auth/useCountdown';

const RESEND_DELAY_SECONDS = 60;

export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const { t } = useTranslation('auth');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [isSending, startSending] = useTransition();

  async function resendCode() {
    try {
      await onResend();
      restartCountdown();
      showToast({ message: t('code.resent') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <XStack minHeight="$controlMedium" alignItems="center">
      {remainingSeconds > 0 ? (
        <Text variant="label" color="$textSecondary">
          {t('code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          label={t('code.resend')}
          variant="text"
          size="medium"
          icon="refresh"
          isLoading={isSending}
          onPress={() => startSending(resendCode)}
        />
      )}
    </XStack>
  );
}
