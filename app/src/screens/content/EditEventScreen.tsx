import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { EventForm } from '@/forms/event/event.form';
import { useSaveEvent, type EventDraft } from '@/hooks/events/useEvents';
import type { ScreenProps } from '@/navigation/types';

export function EditEventScreen({ navigation, route }: ScreenProps<'EditEvent'>) {
  const { t } = useTranslation();
  const { event } = route.params;
  const saveEvent = useSaveEvent(event);

  async function submitDraft(draft: EventDraft) {
    await saveEvent.mutateAsync(draft);
    showToast({ message: t('saved') });
    navigation.goBack();
  }

  return <EventForm event={event} onSubmit={submitDraft} />;
}
