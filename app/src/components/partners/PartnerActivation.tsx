import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useSetPartnerActive, type Partner } from '@/hooks/partners/usePartners';

export function PartnerActivation({ partner }: { partner: Partner }) {
  const { t } = useTranslation('partners');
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
    <ConfirmButton
      label={t('detail.deactivate')}
      variant="dangerText"
      sheet={{
        title: t('detail.deactivateTitle', { name: partner.name }),
        message: t('detail.deactivateMessage'),
        confirmLabel: t('detail.deactivate'),
        isDestructive: true,
      }}
      mutation={activation}
      onConfirm={(closeSheet) => activation.mutate(false, { onSuccess: closeSheet })}
    />
  );
}
