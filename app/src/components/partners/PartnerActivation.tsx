import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useSetPartnerActive, type Partner } from '@/hooks/partners/usePartners';

export function PartnerActivation({ partner }: { partner: Partner }) {
  const { t } = useTranslation('partners');
  const [isConfirming, setIsConfirming] = useState(false);
  const activation = useSetPartnerActive(partner.id);

  if (!partner.active) {
    return (
      <>
        <ErrorBanner error={activation.error} />
        <Button
          label={t('detail.reactivate')}
          isLoading={activation.isPending}
          onPress={() => activation.mutate(true)}
        />
      </>
    );
  }

  return (
    <>
      <Button
        label={t('detail.deactivate')}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('detail.deactivateTitle', { name: partner.name })}
        message={t('detail.deactivateMessage')}
        confirmLabel={t('detail.deactivate')}
        isDestructive
        isLoading={activation.isPending}
        error={activation.error}
        onConfirm={() => activation.mutate(false, { onSuccess: () => setIsConfirming(false) })}
      />
    </>
  );
}
