import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showErrorToast } from '@/components/ui/Toast';
import { useTransitionRequest } from '@/hooks/requests/useServiceRequest';
import { hasErrorCode } from '@/services/api/errors';

export function CancelRequestButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('requests');
  const transition = useTransitionRequest(requestId);

  function cancelRequest() {
    transition.mutateAsync({ status: 'cancelled' }).catch((error: unknown) => {
      // The conflict's current status unmounts this button, and its sheet with it.
      if (hasErrorCode(error, 'status_conflict')) showErrorToast(error);
    });
  }

  return (
    <ConfirmButton
      label={t('cancel.action')}
      variant="dangerOutline"
      flex={1}
      sheet={{
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      }}
      mutation={transition}
      onConfirm={cancelRequest}
    />
  );
}
