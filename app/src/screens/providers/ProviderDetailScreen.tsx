import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/emergency/CallButton';
import { RemoveProviderButton } from '@/components/providers/RemoveProviderButton';
import { VerificationCard } from '@/components/providers/VerificationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useProviders, type Provider } from '@/hooks/providers/useProviders';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { formatPhoneNumber } from '@/utils/phone-numbers';

function ProviderFacts({ provider }: { provider: Provider }) {
  const { t } = useTranslation('providers');
  const { name, phone, address, certified } = provider;
  const description = localizeText(provider.description);
  return (
    <ListGroup>
      <ListRow
        icon="call"
        title={formatPhoneNumber(phone)}
        subtitle={t('fields.phone')}
        action={<CallButton name={name} phoneNumber={phone} />}
      />
      {address ? <ListRow icon="place" title={address} subtitle={t('fields.address')} /> : null}
      {description ? (
        <ListRow icon="notes" title={description} subtitle={t('fields.description')} />
      ) : null}
      {certified && <ListRow icon="workspace-premium" title={t('fields.certified')} />}
    </ListGroup>
  );
}

export function ProviderDetailScreen({ route, navigation }: ScreenProps<'ProviderDetail'>) {
  const { t } = useTranslation('providers');
  const query = useProviders();
  const provider = query.data?.find(({ id }) => id === route.params.providerId);

  return (
    <Screen
      header={
        <StackHeader
          title={provider?.name ?? t('title')}
          subtitle={provider && t(`kinds.${provider.kind}`)}
          trailing={
            provider && (
              <IconButton
                icon="edit"
                label={t('edit')}
                onPress={() => navigation.navigate('ProviderForm', { provider })}
              />
            )
          }
        />
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() =>
          provider ? (
            <ScrollBody onRefresh={query.refetch}>
              <VerificationCard provider={provider} />
              <ProviderFacts provider={provider} />
              <RemoveProviderButton provider={provider} />
            </ScrollBody>
          ) : (
            <EmptyState icon="search-off" title={t('removedTitle')} message={t('removedHint')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
