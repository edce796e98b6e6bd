import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useRemoveProvider, type Provider } from '@/hooks/providers/useProviders';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function RemoveProviderButton({ provider }: { provider: Provider }) {
  const { t } = useTranslation(['providers', 'common']);
  const navigation = useAppNavigation();
  const removal = useRemoveProvider(provider.id);

  function removeProvider(closeSheet: () => void) {
    removal.mutate(undefined, {
      onSuccess() {
        closeSheet();
        navigation.goBack();
      },
    });
  }

  return (
    <ConfirmButton
      variant="dangerText"
      label={t('remove')}
      sheet={{
        title: t('removeTitle', { name: provider.name }),
        message: t('removeMessage'),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      }}
      mutation={removal}
      onConfirm={removeProvider}
    />
  );
}
