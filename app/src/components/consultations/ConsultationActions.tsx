import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showErrorToast } from '@/components/ui/Toast';
import {
  useTransitionConsultation,
  type Consultation,
} from '@/hooks/consultations/useConsultations';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface ConsultationActionsProps {
  consultation: Consultation;
  isAgent: boolean;
}

export function ConsultationActions({ consultation, isAgent }: ConsultationActionsProps) {
  const { t } = useTranslation(['consultations', 'common']);
  const navigation = useAppNavigation();
  const completion = useTransitionConsultation(consultation.id);
  const cancellation = useTransitionConsultation(consultation.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isScheduled = consultation.status === 'scheduled';

  return (
    <XStack paddingTop="$xs" gap="$sm" flexWrap="wrap" justifyContent="flex-end">
      <Button
        label={t('common:actions.cancel')}
        variant="dangerOutline"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isAgent && (
        <Button
          label={t(isScheduled ? 'reschedule' : 'schedule')}
          variant={isScheduled ? 'tonal' : 'primary'}
          size="small"
          onPress={() => navigation.navigate('ScheduleConsultation', { consultation })}
        />
      )}
      {isAgent && isScheduled && (
        <Button
          label={t('complete')}
          size="small"
          isLoading={completion.isPending}
          onPress={() => completion.mutate({ status: 'done' }, { onError: showErrorToast })}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('cancelTitle')}
        message={t('cancelMessage')}
        confirmLabel={t('cancelConfirm')}
        cancelLabel={t('keep')}
        isDestructive
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate({ status: 'cancelled' })}
      />
    </XStack>
  );
}
