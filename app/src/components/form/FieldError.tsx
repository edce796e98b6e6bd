import { YStack } from '@tamagui/stacks';

import { IconLabel } from '@/components/ui/IconLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A field's error, which screen readers announce with the field's `label`. */
export function FieldError({ label, message }: { label: string; message: string }) {
  useAnnouncement(`${label}: ${message}`);
  return (
    <YStack role="alert" aria-live="polite">
      <IconLabel icon="error" variant="label" color="$danger" label={message} />
    </YStack>
  );
}
