import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSetProviderVerification, type Provider } from '@/hooks/providers/useProviders';
import { formatDate } from '@/utils/dates';
import { formatPhoneNumber } from '@/utils/phone-numbers';

export function VerificationCard({ provider }: { provider: Provider }) {
  const { t } = useTranslation(['providers', 'common']);
  const setVerification = useSetProviderVerification(provider.id);
  const [pendingAction, setPendingAction] = useState<'verify' | 'revoke' | null>(null);
  const { name, phone, verifiedAt } = provider;
  const action = verifiedAt ? 'revoke' : 'verify';
  const closeConfirmation = () => setPendingAction(null);

  return (
    <Card paddingTop="$xs" gap="$xs">
      <ListRow
        icon={verifiedAt ? 'verified' : 'help-outline'}
        tone={verifiedAt ? 'success' : 'warning'}
        title={verifiedAt ? t('verifiedOn', { date: formatDate(verifiedAt) }) : t('unverified')}
        subtitle={t(verifiedAt ? 'verifiedHint' : 'unverifiedHint')}
      />
      <Button
        size="medium"
        variant={verifiedAt ? 'tonal' : 'primary'}
        label={t(action)}
        onPress={() => setPendingAction(action)}
      />
      {pendingAction && (
        <ConfirmSheet
          isOpen
          onClose={closeConfirmation}
          title={t(`${pendingAction}Title`, { name })}
          message={t(`${pendingAction}Message`, { name, phone: formatPhoneNumber(phone) })}
          confirmLabel={t('common:actions.confirm')}
          isDestructive={pendingAction === 'revoke'}
          mutation={setVerification}
          onConfirm={() =>
            setVerification.mutate(pendingAction === 'verify', { onSuccess: closeConfirmation })
          }
        />
      )}
    </Card>
  );
}
