import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUpcomingEvents } from '@/hooks/events/useUpcomingEvents';

import { EventCard } from './EventCard';

/** For Guest Home. It takes no space while there is no event. */
export function NextEventSection() {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const [nextEvent] = useUpcomingEvents().datedEvents;
  if (!nextEvent) return null;
  return (
    <>
      <SectionHeader
        title={t('nextEvent')}
        trailing={
          <Button
            label={t('seeAll')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('Events')}
          />
        }
      />
      <EventCard event={nextEvent} />
    </>
  );
}
