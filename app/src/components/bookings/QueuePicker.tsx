import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { StatTile } from '@/components/ui/StatTile';
import type { Schema } from '@/services/api/types';
import type { BookingQueue } from '@/services/queries/bookings';

const WORK_QUEUES = ['quote', 'payment', 'confirm', 'refund'] as const;
const OTHER_QUEUES = ['unpaid', 'upcoming', 'closed'] as const;
const MAX_SHOWN_COUNT = 99;

interface QueuePickerProps {
  value: BookingQueue;
  counts: Schema<'BookingQueueCountsReply'> | undefined;
  onChange: (queue: BookingQueue) => void;
}

function formatCount(count: number | undefined): string {
  if (count === undefined) return '–';
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

export function QueuePicker({ value, counts, onChange }: QueuePickerProps) {
  const { t } = useTranslation('bookingQueue');
  return (
    <>
      <XStack gap="$sm">
        {WORK_QUEUES.map((queue) => (
          <StatTile
            key={queue}
            label={t(`queues.${queue}`)}
            value={formatCount(counts?.[queue])}
            isSelected={queue === value}
            onPress={() => onChange(queue)}
          />
        ))}
      </XStack>
      <ChipRow>
        {OTHER_QUEUES.map((queue) => (
          <Chip
            key={queue}
            label={t(`queues.${queue}`)}
            isSelected={queue === value}
            onPress={() => onChange(queue)}
          />
        ))}
      </ChipRow>
    </>
  );
}
