import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { NextEventSection } from '@/components/events/NextEventSection';
import { QuickRequests } from '@/components/requests/QuickRequests';
import { StayStatusNotice } from '@/components/stays/StayStatusNotice';
import { StaySwitcher } from '@/components/stays/StaySwitcher';
import { ClosureNotice } from '@/components/travel/ClosureNotice';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useProfile } from '@/hooks/account/useProfile';
import { usePrefetchPlaces } from '@/hooks/places/usePlaces';
import type { GuestStay } from '@/services/queries/stays';
import { getPropertyArtwork } from '@/utils/stays';

import { LiveRequest } from './LiveRequest';
import { ServiceGrid } from './ServiceGrid';
import { StayCaption } from './StayCaption';
import { StayLinks } from './StayLinks';

export function StayHome({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation('requests');
  const queryClient = useQueryClient();
  const [firstName] = useProfile().name.split(' ');
  usePrefetchPlaces();

  return (
    <HeroScreen
      height="home"
      url={stay.property.photo?.url}
      artwork={getPropertyArtwork(stay.property.type)}
      leading={<StaySwitcher currentStayId={stay.id} />}
      trailing={<EmergencyButton />}
      caption={<StayCaption stay={stay} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <StayStatusNotice stay={stay} />
      <ClosureNotice stay={stay} />
      <LiveRequest stayId={stay.id} />
      <QuickRequests
        stay={stay}
        heading={
          <SectionHeader
            size="small"
            title={t('oneTouch.greeting', { name: firstName })}
            caption={t('oneTouch.caption')}
          />
        }
      />
      <ServiceGrid />
      <NextEventSection />
      <StayLinks stay={stay} />
    </HeroScreen>
  );
}
