import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useDeleteAccount } from '@/hooks/account/useAccountMutations';

export function DeleteAccountButton() {
  const { t } = useTranslation('account');
  const deletion = useDeleteAccount();

  return (
    <ConfirmButton
      label={t('deletion.action')}
      variant="dangerText"
      size="medium"
      sheet={{
        title: t('deletion.title'),
        message: t('deletion.message'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      }}
      mutation={deletion}
      onConfirm={() => deletion.mutate()}
    />
  );
}
