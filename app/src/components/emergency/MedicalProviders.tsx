import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDirections } from '@/components/ui/useDirections';
import { useMedicalProviders } from '@/hooks/providers/useProviders';
import { localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';

import { CallButton } from './CallButton';

function MedicalProviderRow({ provider }: { provider: Schema<'MedicalProviderReply'> }) {
  const openDirections = useDirections();
  const { name, address, phone, description } = provider;
  return (
    <ListRow
      title={name}
      subtitle={localizeText(description)}
      onPress={address ? () => openDirections(`${name}, ${address}`) : undefined}
      action={<CallButton name={name} phoneNumber={phone} />}
    >
      {address ? <IconLabel icon="directions" color="$accent" label={address} /> : null}
    </ListRow>
  );
}

export function MedicalProviders() {
  const { t } = useTranslation('emergency');
  const query = useMedicalProviders();
  return (
    <>
      <SectionHeader
        title={t('medicalHelp')}
        trailing={
          query.data?.length ? (
            <IconLabel icon="verified" color="$success" label={t('vetted')} />
          ) : null
        }
      />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />} isInline isCompact>
        {(providers) =>
          providers.length === 0 ? (
            <Banner tone="surface" message={t('noProviders')} />
          ) : (
            <ListGroup>
              {providers.map((provider) => (
                <MedicalProviderRow key={provider.id} provider={provider} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </>
  );
}
