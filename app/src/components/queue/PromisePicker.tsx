import { XStack, YStack } from '@tamagui/stacks';
import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useNow } from '@/hooks/useNow';
import { formatTime, TIME_ZONE_LABEL } from '@/utils/dates';
import { formatDuration } from '@/utils/durations';

const MINUTE_OPTIONS = [10, 20, 30] as const;

/** Null promises the guest's preferred time. */
export type PromisedMinutes = (typeof MINUTE_OPTIONS)[number] | null;

interface PromisePickerProps {
  /** The guest's preferred time, if it is still ahead. */
  preferredAt: string | null;
  value: PromisedMinutes;
  onChange: (value: PromisedMinutes) => void;
}

export function PromisePicker({ preferredAt, value, onChange }: PromisePickerProps) {
  const { t } = useTranslation(['requestWork', 'queue']);
  const now = useNow();
  return (
    <YStack role="radiogroup" aria-label={t('promisedTime')} gap="$sm">
      <SectionHeader size="small" title={t('promisedTime')} caption={TIME_ZONE_LABEL} />
      {preferredAt && (
        <Choice
          label={formatTime(preferredAt)}
          description={t('asAsked')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      )}
      <XStack gap="$sm">
        {MINUTE_OPTIONS.map((minutes) => (
          <Choice
            key={minutes}
            flex={1}
            label={formatDuration(minutes)}
            description={t('queue:byTime', { time: formatTime(addMinutes(now, minutes)) })}
            isSelected={value === minutes}
            onPress={() => onChange(minutes)}
          />
        ))}
      </XStack>
    </YStack>
  );
}
