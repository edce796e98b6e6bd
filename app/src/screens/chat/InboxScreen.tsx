import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamThreadList } from '@/components/chat/TeamThreadList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useInboxCounts, useSupportThreads } from '@/hooks/chat/useThreads';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { InboxView } from '@/services/queries/chat-threads';

export function InboxScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const [view, setView] = useState<InboxView>('open');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchOpen = searchText !== null;
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const query = useSupportThreads(view, search);
  const counts = useInboxCounts();

  function buildOption(value: InboxView, count = 0) {
    const label = t(`inbox.views.${value}`);
    return { value, label: count > 0 ? `${label} · ${count}` : label };
  }

  const searchButton = (
    <IconButton
      icon={isSearchOpen ? 'close' : 'search'}
      label={t(isSearchOpen ? 'search.close' : 'common:actions.search')}
      onPress={() => setSearchText(isSearchOpen ? null : '')}
    />
  );
  const toolbar = (
    <>
      {isSearchOpen && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.placeholder')}
        />
      )}
      <SegmentedControl
        value={view}
        onChange={setView}
        options={[
          buildOption('open', counts?.openCount),
          buildOption('mine', counts?.mineCount),
          buildOption('closed'),
        ]}
      />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('common:tabs.inbox')} trailing={searchButton} />}
      toolbar={toolbar}
    >
      <TeamThreadList
        query={query}
        isSearching={search !== ''}
        emptyState={
          <EmptyState
            icon="inbox"
            artwork="scene-jukung-beach"
            title={t(`inbox.empty.${view}.title`)}
            message={t(`inbox.empty.${view}.message`)}
          />
        }
      />
    </Screen>
  );
}
