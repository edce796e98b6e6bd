import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PROVIDER_ICONS } from '@/constants/providers';
import type { Provider } from '@/hooks/providers/useProviders';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ProviderRow({ provider }: { provider: Provider }) {
  const { t } = useTranslation('providers');
  const navigation = useAppNavigation();
  const isVerified = provider.verifiedAt !== null;
  return (
    <Card paddingVertical="$xxs">
      <ListRow
        icon={PROVIDER_ICONS[provider.kind]}
        title={provider.name}
        subtitle={[t(`kinds.${provider.kind}`), provider.address].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ProviderDetail', { providerId: provider.id })}
      >
        <XStack paddingTop="$xs" gap="$sm" flexWrap="wrap">
          {isVerified ? (
            <Badge icon="verified" tone="success" label={t('vetted')} />
          ) : (
            <Badge icon="help-outline" tone="warning" label={t('unverified')} />
          )}
          {isVerified && provider.certified && (
            <Badge icon="workspace-premium" tone="accent" label={t('certified')} />
          )}
        </XStack>
      </ListRow>
    </Card>
  );
}
