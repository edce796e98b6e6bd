import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderRow } from '@/components/providers/ProviderRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { PROVIDER_ICONS, PROVIDER_KINDS } from '@/constants/providers';
import { useProviders, type Provider } from '@/hooks/providers/useProviders';
import type { ScreenProps } from '@/navigation/types';

export function ProvidersScreen({ navigation }: ScreenProps<'Providers'>) {
  const { t } = useTranslation(['providers', 'common']);
  const query = useProviders();
  const [selectedKind, setSelectedKind] = useState<Provider['kind']>();
  const addProvider = () => navigation.navigate('ProviderForm', { kind: selectedKind });

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          trailing={
            <IconButton icon="add" variant="primary" label={t('add')} onPress={addProvider} />
          }
        />
      }
      toolbar={
        <ChipRow>
          <Chip
            label={t('common:all')}
            isSelected={selectedKind === undefined}
            onPress={() => setSelectedKind(undefined)}
          />
          {PROVIDER_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon={PROVIDER_ICONS[kind]}
              label={t(`kinds.${kind}`)}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </ChipRow>
      }
    >
      <QueryState query={query}>
        {(providers) => (
          <ListBody
            data={providers.filter(({ kind }) => !selectedKind || kind === selectedKind)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ProviderRow provider={item} />}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="verified"
                artwork="scene-market"
                title={t('emptyTitle')}
                message={t('emptyHint')}
                action={{ label: t('common:actions.add'), onPress: addProvider }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
