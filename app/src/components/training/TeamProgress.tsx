import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroupSkeleton } from '@/components/ui/Skeleton';
import { Avatar } from '@/components/ui/Avatar';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { usePublishedModules, useTeamProgress } from '@/hooks/training/useTraining';
import { localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';

function MemberRow({ member }: { member: Schema<'MemberProgressReply'> }) {
  const { t } = useTranslation('training');
  const modules = usePublishedModules();
  const [isOpen, setIsOpen] = useState(false);
  const doneCount = member.completedModuleIds.length;
  const progress = t('progress', { doneCount, totalCount: modules.length });

  return (
    <>
      <ListRow
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={progress}
        onPress={() => setIsOpen(true)}
      >
        <YStack paddingTop="$xs">
          <ProgressBar fraction={doneCount / Math.max(1, modules.length)} />
        </YStack>
      </ListRow>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={member.name}
        subtitle={progress}
      >
        <ListGroup>
          {modules.map((module) => (
            <ListRow key={module.id} title={localizeText(module.title)}>
              {member.completedModuleIds.includes(module.id) ? (
                <IconLabel icon="check-circle" color="$success" label={t('completed')} />
              ) : (
                <IconLabel icon="radio-button-unchecked" label={t('remaining')} />
              )}
            </ListRow>
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function TeamProgress({ propertyId }: { propertyId: string }) {
  const teamQuery = useTeamProgress(propertyId);
  return (
    <QueryState query={teamQuery} skeleton={<ListGroupSkeleton rowCount={4} />}>
      {(members) => (
        <ScrollBody onRefresh={teamQuery.refetch}>
          <ListGroup>
            {members.map((member) => (
              <MemberRow key={member.userId} member={member} />
            ))}
          </ListGroup>
        </ScrollBody>
      )}
    </QueryState>
  );
}
