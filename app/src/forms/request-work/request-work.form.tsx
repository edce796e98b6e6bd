import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AssigneePicker } from '@/components/queue/AssigneePicker';
import { PromisePicker, type PromisedMinutes } from '@/components/queue/PromisePicker';
import { RequestActionBar } from '@/components/queue/RequestActionBar';
import { RequestHistory } from '@/components/queue/RequestHistory';
import { RequestNotes } from '@/components/queue/RequestNotes';
import { RequestWorkCard } from '@/components/queue/RequestWorkCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { showErrorToast } from '@/components/ui/Toast';
import { InternalNoteForm } from '@/forms/internal-note/internal-note.form';
import { internalNoteSchema } from '@/forms/internal-note/internal-note.schema';
import { RejectRequestForm } from '@/forms/reject-request/reject-request.form';
import { useUserId } from '@/hooks/account/useProfile';
import { useAssignRequest } from '@/hooks/queue/useRequestWork';
import { useTransitionRequest } from '@/hooks/requests/useServiceRequest';
import { useDevice } from '@/hooks/useDevice';
import { useNow } from '@/hooks/useNow';
import type { RequestStatus, ServiceRequest } from '@/services/queries/service-requests';
import { formatDateTime, formatTime } from '@/utils/dates';
import { formatDuration } from '@/utils/durations';
import { isOpenRequest, isPastPromisedAt } from '@/utils/service-requests';

const DEFAULT_PROMISED_MINUTES = 20;

interface RequestWorkFormProps {
  request: ServiceRequest;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function RequestWorkForm({ request, header, onRefresh }: RequestWorkFormProps) {
  const { t } = useTranslation('requestWork');
  const { haptics } = useDevice();
  const now = useNow();
  const userId = useUserId();
  const transition = useTransitionRequest(request.id);
  const assignment = useAssignRequest(request.id);
  const noteForm = useForm({
    resolver: zodResolver(internalNoteSchema),
    defaultValues: { internalNote: '' },
  });
  const [selectedMinutes, setSelectedMinutes] = useState<PromisedMinutes>(null);
  const [isRejecting, setIsRejecting] = useState(false);

  const isOpen = isOpenRequest(request);
  const isNew = request.status === 'new';
  const preferredAt =
    request.preferredAt && Date.parse(request.preferredAt) > now ? request.preferredAt : null;
  const promisedMinutes = selectedMinutes ?? (preferredAt ? null : DEFAULT_PROMISED_MINUTES);
  const promiseText = promisedMinutes
    ? formatDuration(promisedMinutes)
    : formatTime(preferredAt ?? now);
  // Accept assigns the actor unless someone else is chosen.
  const savedAssigneeId = request.assignedTo ?? (isNew ? userId : null);
  const assigneeId = assignment.isPending ? assignment.variables : savedAssigneeId;

  function submitTransition(status: RequestStatus) {
    const acceptance = status === 'accepted' && { promisedMinutes, assigneeId };
    void noteForm.handleSubmit(({ internalNote }) =>
      transition.mutate(
        { status, internalNote, ...acceptance },
        {
          onSuccess() {
            haptics.triggerHaptic('success');
            noteForm.reset();
          },
        },
      ),
    )();
  }

  const actionBar = (
    <RequestActionBar
      status={request.status}
      promiseText={promiseText}
      pendingStatus={transition.isPending ? transition.variables.status : null}
      error={transition.error}
      onTransition={submitTransition}
      onReject={() => setIsRejecting(true)}
    />
  );

  return (
    <Screen header={header} footer={isOpen && actionBar}>
      <ScrollBody gap="lg" onRefresh={onRefresh}>
        {!isOpen && <ErrorBanner error={transition.error} />}
        <RequestWorkCard request={request} />
        {isNew && (
          <PromisePicker
            preferredAt={preferredAt}
            value={promisedMinutes}
            onChange={setSelectedMinutes}
          />
        )}
        {isOpen && request.promisedAt && !isPastPromisedAt(request, now) && (
          <Banner
            tone="accent"
            icon="schedule"
            message={t('promisedBy', { time: formatDateTime(request.promisedAt) })}
          />
        )}
        {isOpen && (
          <AssigneePicker
            propertyId={request.propertyId}
            assigneeId={assigneeId}
            onSelect={(selectedId) => assignment.mutate(selectedId, { onError: showErrorToast })}
          />
        )}
        <RequestNotes requestId={request.id} />
        <InternalNoteForm requestId={request.id} form={noteForm} />
        {!isNew && <RequestHistory request={request} />}
        {request.status === 'accepted' && (
          <Button
            label={t('reject.action')}
            variant="dangerText"
            size="medium"
            onPress={() => setIsRejecting(true)}
          />
        )}
      </ScrollBody>
      <RejectRequestForm
        requestId={request.id}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}
