import type { IconName } from '@/components/ui/Icon';
import type { RequestChannel } from '@/services/queries/queue';

export const MANUAL_CHANNELS = ['phone', 'desk', 'walk_in'] as const satisfies RequestChannel[];
export const CHANNELS = ['app', ...MANUAL_CHANNELS] as const satisfies RequestChannel[];

export const CHANNEL_ICONS: Record<RequestChannel, IconName> = {
  app: 'smartphone',
  phone: 'call',
  desk: 'support-agent',
  walk_in: 'directions-walk',
};
