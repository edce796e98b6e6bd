import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { signOut } from '@/services/session';

export function SignOutButton({ onSignedOut }: { onSignedOut?: () => void }) {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useOutboxEntries().length;
  const hasUnsent = unsentCount > 0;

  return (
    <>
      <Button
        label={t('signOut.action')}
        variant="surface"
        icon="logout"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={hasUnsent ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message')}
        confirmLabel={t(hasUnsent ? 'signOut.confirmUnsent' : 'signOut.action')}
        isDestructive={hasUnsent}
        onConfirm={() => {
          signOut();
          onSignedOut?.();
        }}
      />
    </>
  );
}
