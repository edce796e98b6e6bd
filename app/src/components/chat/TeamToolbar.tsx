import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { MedicalBookingButton } from '@/components/bookings/MedicalBookingButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { showErrorToast } from '@/components/ui/Toast';
import { useUserId } from '@/hooks/account/useProfile';
import { useClaimThread, useResolveThread } from '@/hooks/chat/useThreadActions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ChatThread } from '@/services/queries/chat-threads';
import { formatDateRange } from '@/utils/dates';

import { WaitingBadge } from './WaitingBadge';

function AssignmentButton({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const userId = useUserId();
  const claimThread = useClaimThread();
  const resolveThread = useResolveThread();

  if (thread.assignee?.id === userId) {
    return (
      <Button
        size="compact"
        variant="tonal"
        icon="check"
        label={t('inbox.close')}
        isLoading={resolveThread.isPending}
        onPress={() => void resolveThread.mutateAsync(thread).catch(showErrorToast)}
      />
    );
  }
  const claimLabel = t(thread.assignee ? 'inbox.takeOver' : 'inbox.claim');
  return (
    <Button
      size="compact"
      variant={thread.assignee || thread.isClosed ? 'tonal' : 'primary'}
      label={thread.isClosed ? t('inbox.reopen') : claimLabel}
      isLoading={claimThread.isPending}
      onPress={() => void claimThread.mutateAsync(thread).catch(showErrorToast)}
    />
  );
}

function SupportToolbar({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const userId = useUserId();
  const { stay, assignee, waitingSince } = thread;

  function describeAssignment(): string {
    if (thread.isClosed) return t('sections.closed');
    if (!assignee) return t('inbox.unclaimed');
    return assignee.id === userId ? t('inbox.yours') : t('inbox.claimedBy', assignee);
  }

  const assignmentText = describeAssignment();
  useAnnouncement(assignmentText);

  return (
    <Card paddingVertical="$md" gap="$sm">
      <XStack gap="$md" alignItems="center">
        <YStack aria-live="polite" flex={1} gap="$xs">
          <IconLabel icon="support-agent" variant="label" color="$text" label={assignmentText} />
          {stay && (
            <IconLabel
              icon="king-bed"
              variant="label"
              label={formatDateRange(stay.checkIn, stay.checkOut)}
            />
          )}
        </YStack>
        <AssignmentButton thread={thread} />
      </XStack>
      {(thread.urgent || waitingSince !== null) && (
        <XStack gap="$sm" flexWrap="wrap">
          {thread.urgent && <Badge icon="emergency" tone="danger" label={t('urgent')} />}
          {waitingSince ? <WaitingBadge waitingSince={waitingSince} /> : null}
        </XStack>
      )}
      {thread.urgent && <MedicalBookingButton threadId={thread.id} />}
    </Card>
  );
}

/** What the team can do with the thread besides answering it. */
export function TeamToolbar({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const resolveThread = useResolveThread();

  if (thread.kind === 'support') return <SupportToolbar thread={thread} />;
  if (thread.waitingSince === null) return null;
  return (
    <XStack gap="$sm" flexWrap="wrap" alignItems="center" justifyContent="space-between">
      <WaitingBadge waitingSince={thread.waitingSince} />
      <Button
        size="small"
        variant="surface"
        icon="check"
        label={t('noReplyNeeded')}
        isLoading={resolveThread.isPending}
        onPress={() => void resolveThread.mutateAsync(thread).catch(showErrorToast)}
      />
    </XStack>
  );
}
