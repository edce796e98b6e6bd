import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { EventForm } from '@/forms/event/event.form';
import { useSaveEvent, type EventDraft } from '@/hooks/events/useEvents';
import type { ScreenProps } from '@/navigation/types';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>) {
  const { event } = route.params;
  const saveEvent = useSaveEvent(event);
  const returnAfterSave = useReturnAfterSave();

  async function submitDraft(draft: EventDraft) {
    await saveEvent.mutateAsync(draft);
    returnAfterSave();
  }

  return <EventForm event={event} onSubmit={submitDraft} />;
}
