import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { OrphanedOrderCards } from '@/components/requests/OrphanedOrderCards';
import { BackButton } from '@/components/ui/BackButton';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { useJoinFlow } from '@/hooks/stays/useJoinFlow';
import { getPropertyArtwork } from '@/utils/stays';

import { StayCodeEntry } from './StayCodeEntry';
import { StayConfirmation } from './StayConfirmation';

interface JoinStayViewProps {
  /** A code from a link, which is looked up at once. */
  linkedCode?: string;
  /** The view stands in for Home, above the tab bar, while the guest has no stay. */
  isHomeTab?: boolean;
}

export function JoinStayView({ linkedCode, isHomeTab = false }: JoinStayViewProps) {
  const flow = useJoinFlow(linkedCode);
  const { preview } = flow;
  return (
    <HeroScreen
      variant="sheet"
      height={isHomeTab || preview ? 'detail' : 'joinStay'}
      url={preview?.property.photo?.url}
      artwork={getPropertyArtwork(preview?.property.type ?? 'hotel')}
      leading={!isHomeTab && <BackButton />}
      trailing={<EmergencyButton />}
    >
      {isHomeTab && <OrphanedOrderCards />}
      {preview ? <StayConfirmation preview={preview} flow={flow} /> : <StayCodeEntry flow={flow} />}
    </HeroScreen>
  );
}
