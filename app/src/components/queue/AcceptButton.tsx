import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useTransitionRequest } from '@/hooks/requests/useServiceRequest';
import { useDevice } from '@/hooks/useDevice';
import type { ServiceRequest } from '@/services/queries/service-requests';

const MIN_WIDTH = 104;

/** Accepts with the default promised time, and keeps an assignee who is already chosen. */
export function AcceptButton({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation('queue');
  const { haptics } = useDevice();
  const transition = useTransitionRequest(request.id);

  function confirmAcceptance() {
    haptics.triggerHaptic('success');
    showToast({ message: t('acceptedRoom', { room: request.room }) });
  }

  // A lost race unmounts this button, and `mutate` would then drop its callbacks.
  function acceptRequest() {
    transition
      .mutateAsync({ status: 'accepted', assigneeId: request.assignedTo })
      .then(confirmAcceptance, showErrorToast);
  }

  return (
    <YStack minWidth={MIN_WIDTH}>
      <Button
        label={t('accept')}
        aria-label={t('acceptRoom', { room: request.room })}
        size="medium"
        isLoading={transition.isPending}
        onPress={acceptRequest}
      />
    </YStack>
  );
}
