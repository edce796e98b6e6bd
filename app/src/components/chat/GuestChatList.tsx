import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useOwnThreads } from '@/hooks/chat/useThreads';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ThreadRow } from './ThreadRow';

export function GuestChatList() {
  const { t } = useTranslation(['chat', 'emergency', 'common']);
  const navigation = useAppNavigation();
  const query = useOwnThreads();
  const hasNoStay = query.data?.every(({ kind }) => kind === 'support');

  return (
    <Screen header={<TabHeader title={t('common:tabs.chat')} />} offlineMessage={t('offline')}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />} isInline>
          {(threads) => (
            <ListGroup>
              {threads.map((thread) => (
                <ThreadRow key={thread.id} thread={thread} />
              ))}
            </ListGroup>
          )}
        </QueryState>
        <ListGroup>
          {hasNoStay && (
            <ListRow
              icon="vpn-key"
              title={t('joinStay')}
              subtitle={t('joinStayHint')}
              onPress={() => navigation.navigate('JoinStay')}
            />
          )}
          <ListRow
            icon="emergency"
            tone="danger"
            title={t('emergency:title')}
            subtitle={t('emergency:summary')}
            onPress={() => navigation.navigate('EmergencyHelp')}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
