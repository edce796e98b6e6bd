import { useTranslation } from 'react-i18next';

import { SentInvitation } from '@/components/team/SentInvitation';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { InviteMemberForm } from '@/forms/invite-member/invite-member.form';
import { useSendInvitation } from '@/hooks/team/useTeam';
import type { ScreenProps } from '@/navigation/types';

export function InviteMemberScreen({ route, navigation }: ScreenProps<'InviteMember'>) {
  const { t } = useTranslation(['team', 'common']);
  const { scope, email } = route.params;
  const sending = useSendInvitation();

  if (!sending.data) {
    return (
      <InviteMemberForm
        roles={scope.roles}
        email={email}
        onSubmit={(values) => sending.mutateAsync({ ...values, propertyId: scope.propertyId })}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('invitation.sent')} />}
      footer={
        <ActionBar>
          <Button label={t('common:actions.done')} flex={1} onPress={() => navigation.goBack()} />
        </ActionBar>
      }
    >
      <ScrollBody>
        <SentInvitation invitation={sending.data} />
      </ScrollBody>
    </Screen>
  );
}
