import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Count } from '@/components/ui/Count';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useProfile } from '@/hooks/account/useProfile';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useOwnThreads, usePropertyThreads } from '@/hooks/chat/useThreads';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { TeamThreadList } from './TeamThreadList';

function SupportButton() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { id: threadId } = useProfile();
  const unreadCount = useOwnThreads().data?.find(({ id }) => id === threadId)?.unreadCount ?? 0;
  return (
    <Button
      variant="surface"
      size="compact"
      icon={unreadCount > 0 ? undefined : 'support-agent'}
      leading={<Count count={unreadCount} />}
      label={t('support')}
      onPress={() => navigation.navigate('ChatThread', { threadId })}
    />
  );
}

export function PropertyChatList() {
  const { t } = useTranslation(['chat', 'common']);
  const { propertyId, propertyName } = useMembership();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePropertyThreads(propertyId, search);

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.chat')}
          subtitle={propertyName}
          trailing={<SupportButton />}
        />
      }
      toolbar={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.placeholder')}
        />
      }
      offlineMessage={t('offline')}
    >
      <TeamThreadList
        query={query}
        isSearching={search !== ''}
        emptyState={
          <EmptyState
            icon="chat-bubble"
            artwork="scene-villa"
            title={t('noGuestChats')}
            message={t('noGuestChatsHint')}
          />
        }
      />
    </Screen>
  );
}
