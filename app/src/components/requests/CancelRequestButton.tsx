import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showErrorToast } from '@/components/ui/Toast';
import { useTransitionRequest } from '@/hooks/requests/useServiceRequest';
import { hasErrorCode } from '@/services/api/errors';

export function CancelRequestButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('requests');
  const transition = useTransitionRequest(requestId);
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelRequest() {
    transition.mutateAsync({ status: 'cancelled' }).catch((error: unknown) => {
      // The conflict's current status unmounts this button, and its sheet with it.
      if (hasErrorCode(error, 'status_conflict')) showErrorToast(error);
    });
  }

  return (
    <>
      <Button
        label={t('cancel.action')}
        variant="dangerOutline"
        flex={1}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        isLoading={transition.isPending}
        error={transition.error}
        onConfirm={cancelRequest}
      />
    </>
  );
}
