import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { signOut } from '@/services/session';

export function SignOutButton({ onSignedOut }: { onSignedOut?: () => void }) {
  const { t } = useTranslation('account');
  const unsentCount = useOutboxEntries().length;
  const hasUnsent = unsentCount > 0;

  return (
    <ConfirmButton
      label={t('signOut.action')}
      variant="surface"
      icon="logout"
      sheet={{
        title: t('signOut.title'),
        message: hasUnsent ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
        confirmLabel: t(hasUnsent ? 'signOut.confirmUnsent' : 'signOut.action'),
        isDestructive: hasUnsent,
      }}
      onConfirm={() => {
        signOut();
        onSignedOut?.();
      }}
    />
  );
}
