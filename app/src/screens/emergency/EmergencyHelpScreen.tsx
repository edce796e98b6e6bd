import { useTranslation } from 'react-i18next';

import { EmergencyNumbers } from '@/components/emergency/EmergencyNumbers';
import { LocationCard } from '@/components/emergency/LocationCard';
import { MedicalProviders } from '@/components/emergency/MedicalProviders';
import { PersonalHelp } from '@/components/emergency/PersonalHelp';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useUserId } from '@/hooks/account/useProfile';

export function EmergencyHelpScreen() {
  const { t } = useTranslation('emergency');
  const userId = useUserId();
  return (
    <Screen header={<StackHeader isModal title={t('title')} />} offlineMessage={t('offline')}>
      <ScrollBody>
        <EmergencyNumbers />
        {userId ? <PersonalHelp userId={userId} /> : <LocationCard stay={null} />}
        <MedicalProviders />
      </ScrollBody>
    </Screen>
  );
}
