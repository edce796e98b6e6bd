import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { ProviderForm } from '@/forms/provider/provider.form';
import type { ScreenProps } from '@/navigation/types';

export function ProviderFormScreen({ route, navigation }: ScreenProps<'ProviderForm'>) {
  const { provider, kind = 'medical' } = route.params;
  const returnAfterSave = useReturnAfterSave();
  return (
    <ProviderForm
      provider={provider}
      defaultKind={kind}
      // A new provider opens next, because it still needs its verification.
      onSaved={({ id }) =>
        provider ? returnAfterSave() : navigation.replace('ProviderDetail', { providerId: id })
      }
    />
  );
}
