import { useTranslation } from 'react-i18next';

import { ContentList } from '@/components/content/ContentList';
import { useAllEvents } from '@/hooks/events/useEvents';
import { useNow } from '@/hooks/useNow';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import type { CalendarEvent } from '@/services/queries/events';
import { formatDate } from '@/utils/dates';
import { hasEnded } from '@/utils/events';

export function ManageEventsScreen({ navigation }: ScreenProps<'ManageEvents'>) {
  const { t } = useTranslation('content');
  const query = useAllEvents();
  const now = useNow();

  function getSubtitle(event: CalendarEvent): string {
    const status = hasEnded(event, now) ? t('ended') : t(`recurrences.${event.recurrence}`);
    return `${formatDate(event.startAt)} · ${status}`;
  }

  return (
    <ContentList
      title={t('events')}
      searchLabel={t('searchEvents')}
      addLabel={t('newEvent')}
      emptyTitle={t('noEvents')}
      emptyIcon="event"
      query={query}
      getTitle={(event) => localizeText(event.title)}
      getSubtitle={getSubtitle}
      onEdit={(event) => navigation.navigate('EditEvent', { event })}
    />
  );
}
