import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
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
  const isScheduled = consultation.status === 'scheduled';

  return (
    <XStack paddingTop="$xs" gap="$sm" flexWrap="wrap" justifyContent="flex-end">
      <ConfirmButton
        label={t('common:actions.cancel')}
        variant="dangerOutline"
        size="small"
        sheet={{
          title: t('cancelTitle'),
          message: t('cancelMessage'),
          confirmLabel: t('cancelConfirm'),
          cancelLabel: t('keep'),
          isDestructive: true,
        }}
        mutation={cancellation}
        onConfirm={() => cancellation.mutate({ status: 'cancelled' })}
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
    </XStack>
  );
}
