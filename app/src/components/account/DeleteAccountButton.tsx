import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteAccount } from '@/hooks/account/useAccountMutations';

export function DeleteAccountButton() {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount();

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t('deletion.action')}
        variant="dangerText"
        size="medium"
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
