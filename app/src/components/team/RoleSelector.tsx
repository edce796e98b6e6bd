import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useSetStaffRole } from '@/hooks/team/useTeam';
import type { Schema } from '@/services/api/types';
import type { TeamMember } from '@/services/queries/teams';

const STAFF_ROLES: Schema<'StaffRole'>[] = ['staff', 'manager'];

interface RoleSelectorProps {
  member: TeamMember;
  propertyId: string;
  onSaved: () => void;
}

export function RoleSelector({ member, propertyId, onSaved }: RoleSelectorProps) {
  const { t } = useTranslation(['team', 'common']);
  const [chosenRole, setChosenRole] = useState<Schema<'StaffRole'> | null>(null);
  const roleChange = useSetStaffRole(propertyId, member.userId);

  return (
    <>
      <XStack role="radiogroup" aria-label={t('role')} gap="$sm">
        {STAFF_ROLES.map((role) => (
          <Choice
            key={role}
            flex={1}
            label={t(`common:roles.${role}`)}
            description={t(`roleDescriptions.${role}`)}
            isSelected={role === (chosenRole ?? member.role)}
            onPress={() => setChosenRole(role)}
          />
        ))}
      </XStack>
      <ErrorBanner error={roleChange.error} />
      {chosenRole && chosenRole !== member.role && (
        <Button
          label={t('member.saveRole')}
          isLoading={roleChange.isPending}
          onPress={() => roleChange.mutate(chosenRole, { onSuccess: onSaved })}
        />
      )}
    </>
  );
}
