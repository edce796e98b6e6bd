import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getServerTime } from '@/services/clock';
import { toPlainDate } from '@/utils/dates';

interface FindGuideButtonProps {
  eventTitle: string;
  eventStartAt: string;
  variant: 'primary' | 'outline';
}

export function FindGuideButton({ eventTitle, eventStartAt, variant }: FindGuideButtonProps) {
  const { t } = useTranslation('travel');
  const navigation = useAppNavigation();

  function openForm() {
    const hasStarted = Date.parse(eventStartAt) <= getServerTime();
    navigation.navigate('NewBooking', {
      type: 'guide',
      date: hasStarted ? undefined : toPlainDate(eventStartAt),
      note: t('guideNote', { title: eventTitle }),
    });
  }

  return <Button label={t('findGuide')} variant={variant} flex={1} onPress={openForm} />;
}
