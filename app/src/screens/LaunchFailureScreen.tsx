import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePhoneCall } from '@/components/ui/usePhoneCall';
import { GENERAL_EMERGENCY_NUMBER } from '@/constants/emergency';

/** Shown in place of the navigator, so it must use no store, query or navigation. */
export function LaunchFailureScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['ui', 'common']);
  const callNumber = usePhoneCall();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          title={t('launchFailure.title')}
          message={t('launchFailure.message')}
          icon="error-outline"
          tone="danger"
          isAnnounced
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
        <Button
          label={t('launchFailure.call', { phoneNumber: GENERAL_EMERGENCY_NUMBER })}
          icon="call"
          variant="dangerOutline"
          onPress={() => callNumber(GENERAL_EMERGENCY_NUMBER)}
        />
      </ScrollBody>
    </Screen>
  );
}
