import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDeactivateMember } from '@/hooks/team/useTeam';
import type { TeamMember, TeamScope } from '@/services/queries/teams';

import { RoleSelector } from './RoleSelector';

interface MemberSheetProps {
  member: TeamMember;
  scope: TeamScope;
  onClose: () => void;
}

/** The confirmation replaces the sheet's content, because iOS shows one modal at a time. */
export function MemberSheet({ member, scope, onClose }: MemberSheetProps) {
  const { t } = useTranslation(['team', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deactivation = useDeactivateMember(scope.propertyId, member.userId);
  const { name } = member;

  if (isConfirming) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={t('member.deactivateTitle', { name })}
        footer={
          <>
            <ErrorBanner error={deactivation.error} />
            <Button
              label={t('member.deactivate')}
              variant="danger"
              isLoading={deactivation.isPending}
              onPress={() => deactivation.mutate(undefined, { onSuccess: onClose })}
            />
            <Button label={t('common:actions.cancel')} variant="tonal" onPress={onClose} />
          </>
        }
      >
        <Text color="$textSecondary">{t('member.deactivateMessage')}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={name} subtitle={member.email}>
      {scope.propertyId && scope.roles.length > 1 ? (
        <RoleSelector member={member} propertyId={scope.propertyId} onSaved={onClose} />
      ) : null}
      <Button
        label={t('member.deactivate')}
        icon="person-off"
        variant="dangerSurface"
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
