import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SettingsGroup } from '@/components/account/SettingsGroup';
import { SignOutButton } from '@/components/account/SignOutButton';
import { WorkspaceRow } from '@/components/account/WorkspaceRow';
import { Count } from '@/components/ui/Count';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/account/useProfile';
import { useUnreadNotificationCount } from '@/hooks/notifications/useNotifications';
import type { TabScreenProps } from '@/navigation/types';
import { listWorkspaces } from '@/stores/workspace.store';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>) {
  const { t } = useTranslation(['account', 'invitation', 'notifications']);
  const profile = useProfile();
  const unreadCount = useUnreadNotificationCount();

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <ScrollBody>
        <ProfileCard profile={profile} onPress={() => navigation.navigate('EditProfile')} />
        <ListGroup>
          <ListRow
            icon="notifications"
            title={t('notifications:title')}
            subtitle={
              unreadCount > 0
                ? t('notifications:unreadCount', { count: unreadCount })
                : t('notifications:allRead')
            }
            trailing={unreadCount > 0 && <Count count={unreadCount} />}
            onPress={() => navigation.navigate('Notifications')}
          />
          {listWorkspaces(profile).length > 1 && <WorkspaceRow />}
          <ListRow
            icon="add-home"
            title={t('joinStay')}
            subtitle={t('joinStayHint')}
            onPress={() => navigation.navigate('JoinStay')}
          />
          <ListRow
            icon="badge"
            title={t('invitation:entry')}
            onPress={() => navigation.navigate('Invitation')}
          />
        </ListGroup>
        <SectionHeader title={t('settings')} size="small" />
        <SettingsGroup />
        <SignOutButton />
        <DeleteAccountButton />
        <Text variant="caption" color="$textSecondary" textAlign="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
