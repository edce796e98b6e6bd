import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRemoveProvider, type Provider } from '@/hooks/providers/useProviders';

export function RemoveProviderButton({ provider }: { provider: Provider }) {
  const { t } = useTranslation(['providers', 'common']);
  const navigation = useNavigation();
  const removeProvider = useRemoveProvider(provider.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveScreen() {
    setIsConfirming(false);
    navigation.goBack();
  }

  return (
    <>
      <Button variant="dangerText" label={t('remove')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('removeTitle', { name: provider.name })}
        message={t('removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        isLoading={removeProvider.isPending}
        error={removeProvider.error}
        onConfirm={() => removeProvider.mutate(undefined, { onSuccess: leaveScreen })}
      />
    </>
  );
}
