import { ProviderForm } from '@/forms/provider/provider.form';
import type { ScreenProps } from '@/navigation/types';

export function ProviderFormScreen({ route, navigation }: ScreenProps<'ProviderForm'>) {
  const { provider, kind = 'medical' } = route.params;
  return (
    <ProviderForm
      provider={provider}
      defaultKind={kind}
      // A new provider opens next, because it still needs its verification.
      onSaved={({ id }) =>
        provider ? navigation.goBack() : navigation.replace('ProviderDetail', { providerId: id })
      }
    />
  );
}
