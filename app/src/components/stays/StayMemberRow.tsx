import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useUserId } from '@/hooks/account/useProfile';
import { useRemoveStayMember } from '@/hooks/stays/useGuestStays';
import type { Schema } from '@/services/api/types';

interface StayMemberRowProps {
  stayId: string;
  member: Schema<'StayMemberReply'>;
  isRemovable: boolean;
}

export function StayMemberRow({ stayId, member, isRemovable }: StayMemberRowProps) {
  const { t } = useTranslation(['stay', 'common']);
  const isCurrentUser = useUserId() === member.userId;
  const removal = useRemoveStayMember(stayId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = member;

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={isCurrentUser ? t('members.you', { name }) : name}
        subtitle={member.isFirstGuest ? t('members.firstGuest') : null}
        action={
          isRemovable && (
            <IconButton
              icon="person-remove"
              variant="tonal"
              color="$danger"
              label={t('members.remove', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('members.removeTitle', { name })}
        message={t('members.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        mutation={removal}
        onConfirm={() => removal.mutate(member.userId)}
      />
    </>
  );
}
