import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentStay, useIsStayActive } from '@/hooks/stays/useGuestStays';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CallButton } from './CallButton';
import { LocationCard } from './LocationCard';

/** The part of Emergency Help that needs an account. */
export function PersonalHelp({ userId }: { userId: string }) {
  const { t } = useTranslation(['emergency', 'chat']);
  const navigation = useAppNavigation();
  const currentStay = useCurrentStay();
  // Before check-in and after check-out, the property's address would send help to the wrong place.
  const stay = useIsStayActive(currentStay) ? currentStay : null;
  const property = currentStay?.property;

  return (
    <>
      <LocationCard stay={stay} />
      <ListGroup>
        <ListRow
          icon="support-agent"
          tone="danger"
          title={t('urgentChat')}
          subtitle={t('urgentChatHint')}
          onPress={() => navigation.navigate('ChatThread', { threadId: userId, isUrgent: true })}
        />
        {property?.phone ? (
          <ListRow
            icon="room-service"
            title={t('chat:frontDesk')}
            subtitle={property.name}
            action={<CallButton name={property.name} phoneNumber={property.phone} />}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
