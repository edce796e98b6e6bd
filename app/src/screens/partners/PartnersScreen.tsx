import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartnerRanking } from '@/components/compliance/PartnerRanking';
import { AGENT_SCOPE, AgentList } from '@/components/partners/AgentList';
import { PartnerList } from '@/components/partners/PartnerList';
import { InviteButton } from '@/components/team/InviteButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TabScreenProps } from '@/navigation/types';

const SECTIONS = ['properties', 'ranking', 'agents'] as const;

export function PartnersScreen({ navigation }: TabScreenProps<'Partners'>) {
  const { t } = useTranslation(['partners', 'common']);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('properties');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const isProperties = section === 'properties';

  const headerAction =
    section !== 'agents' ? (
      <Button
        label={t('common:actions.add')}
        icon="add"
        variant="surface"
        size="compact"
        onPress={() => navigation.navigate('PartnerEditor', {})}
      />
    ) : (
      <InviteButton scope={AGENT_SCOPE} />
    );

  return (
    <Screen
      header={<TabHeader title={t('common:tabs.partners')} trailing={headerAction} />}
      toolbar={
        <>
          <SegmentedControl
            options={SECTIONS.map((value) => ({ value, label: t(value) }))}
            value={section}
            onChange={setSection}
          />
          {isProperties && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('search')}
            />
          )}
        </>
      }
    >
      {isProperties && <PartnerList search={search} />}
      {section === 'ranking' && <PartnerRanking />}
      {section === 'agents' && <AgentList />}
    </Screen>
  );
}
