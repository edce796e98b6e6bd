import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ChipRow } from '@/components/ui/ChipRow';
import { Choice } from '@/components/ui/Choice';
import { IconDisc } from '@/components/ui/IconDisc';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUserId } from '@/hooks/account/useProfile';
import { useAssignees } from '@/hooks/queue/useRequestWork';

interface AssigneePickerProps {
  propertyId: string;
  assigneeId: string | null;
  onSelect: (assigneeId: string) => void;
}

export function AssigneePicker({ propertyId, assigneeId, onSelect }: AssigneePickerProps) {
  const { t } = useTranslation('requestWork');
  const ownId = useUserId();
  const assigneesQuery = useAssignees(propertyId);
  // The assignee at opening comes first, so that it is in view and a tap does not reorder the row.
  const [initialAssigneeId] = useState(assigneeId);

  function getRank({ userId }: { userId: string }): number {
    if (userId === initialAssigneeId) return 0;
    return userId === ownId ? 1 : 2;
  }

  return (
    <YStack role="radiogroup" aria-label={t('assignTo')} gap="$sm">
      <SectionHeader size="small" title={t('assignTo')} />
      <QueryState query={assigneesQuery} isInline skeleton={<Skeleton height="$controlMedium" />}>
        {(assignees) => (
          <ChipRow>
            {[...assignees]
              .sort((first, second) => getRank(first) - getRank(second))
              .map(({ userId, name }) => (
                <Choice
                  key={userId}
                  label={userId === ownId ? t('self', { name }) : name}
                  isSelected={userId === assigneeId}
                  leading={
                    userId === assigneeId ? (
                      <IconDisc icon="check" tone="primary" size="sm" />
                    ) : (
                      <Avatar name={name} size="sm" />
                    )
                  }
                  onPress={() => onSelect(userId)}
                />
              ))}
          </ChipRow>
        )}
      </QueryState>
    </YStack>
  );
}
