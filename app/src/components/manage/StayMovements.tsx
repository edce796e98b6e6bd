import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { Overview } from '@/hooks/manage/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Schema } from '@/services/api/types';
import { formatZonedTime } from '@/utils/dates';

type Direction = 'arrivals' | 'departures';

interface MovementBadgeProps {
  stay: Schema<'StayMovementReply'>;
  direction: Direction;
}

function MovementBadge({ stay, direction }: MovementBadgeProps) {
  const { t } = useTranslation('manage');
  if (stay.currentStatus === 'ended') return <Badge label={t('movements.checkedOut')} />;
  if (direction === 'departures') {
    return (
      <Badge label={t('movements.until', { time: formatZonedTime(stay.endAt) })} tone="accent" />
    );
  }
  return stay.guestUserId ? (
    <Badge label={t('movements.joined')} tone="success" />
  ) : (
    <Badge label={t('movements.notJoined')} tone="warning" />
  );
}

function MovementTile({ stays, direction }: { stays: Overview[Direction]; direction: Direction }) {
  const { t } = useTranslation(['manage', 'common']);
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`movements.${direction}`);

  function openStay(stayId: string) {
    setIsSheetOpen(false);
    navigation.navigate('StayDetail', { stayId });
  }

  return (
    <>
      <StatTile label={title} value={stays.length} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        {stays.length === 0 ? (
          <Text color="$textSecondary">
            {t(direction === 'arrivals' ? 'movements.noArrivals' : 'movements.noDepartures')}
          </Text>
        ) : (
          <ListGroup>
            {stays.map((stay) => (
              <ListRow
                key={stay.id}
                title={t('common:room', { room: stay.room })}
                subtitle={stay.guestName}
                trailing={<MovementBadge stay={stay} direction={direction} />}
                onPress={() => openStay(stay.id)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}

export function StayMovements({ arrivals, departures }: Pick<Overview, Direction>) {
  return (
    <XStack gap="$sm">
      <MovementTile direction="arrivals" stays={arrivals} />
      <MovementTile direction="departures" stays={departures} />
    </XStack>
  );
}
