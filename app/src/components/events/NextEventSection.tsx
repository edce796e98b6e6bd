import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useUpcomingEvents } from '@/hooks/events/useUpcomingEvents';
import { useNow } from '@/hooks/useNow';
import { localizeText } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatEventDates } from '@/utils/events';

const PICTURE_ASPECT_RATIO = 5 / 3;

/** For Guest Home. It takes no space while there is no event. */
export function NextEventSection() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const now = useNow();
  const [nextEvent] = useUpcomingEvents().datedEvents;
  if (!nextEvent) return null;
  return (
    <Card paddingVertical="$none" paddingLeft="$md">
      <ListRow
        leading={
          <Thumbnail
            url={nextEvent.photo?.thumbnailUrl}
            artwork={nextEvent.artwork}
            icon="event"
            aspectRatio={PICTURE_ASPECT_RATIO}
          />
        }
        title={t('title')}
        subtitle={`${localizeText(nextEvent.title)} · ${formatEventDates(nextEvent, now)}`}
        onPress={() => navigation.navigate('Events')}
      />
    </Card>
  );
}
