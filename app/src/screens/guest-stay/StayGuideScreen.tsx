import { useTranslation } from 'react-i18next';

import { CurrentStayGate } from '@/components/stays/CurrentStayGate';
import { StayGuide } from '@/components/stays/StayGuide';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';

export function StayGuideScreen() {
  const { t } = useTranslation('stay');
  return (
    <CurrentStayGate title={t('guide.title')}>
      {(stay) => (
        <Screen header={<StackHeader title={t('guide.title')} subtitle={stay.property.name} />}>
          <ScrollBody>
            <StayGuide stay={stay} />
          </ScrollBody>
        </Screen>
      )}
    </CurrentStayGate>
  );
}
