import type { IconName } from '@/components/ui/Icon';
import type { ServiceCategory } from '@/services/queries/catalog';
import type { RequestStatus } from '@/services/queries/service-requests';
import type { Tone } from '@/theme';

export const MAX_QUANTITY = 20;
export const MAX_NOTE_LENGTH = 300;

export const CATEGORIES = [
  'room_service',
  'food',
  'amenity',
  'cleaning',
  'maintenance',
] as const satisfies ServiceCategory[];

/** A note or a photo is enough for a request in these categories. */
export const CATEGORIES_WITH_OPTIONAL_ITEMS: readonly ServiceCategory[] = [
  'cleaning',
  'maintenance',
];

export const CATEGORY_ICONS: Record<ServiceCategory, IconName> = {
  room_service: 'room-service',
  food: 'restaurant',
  amenity: 'spa',
  cleaning: 'cleaning-services',
  maintenance: 'handyman',
};

export const STATUS_APPEARANCES: Record<RequestStatus, { icon: IconName; tone: Tone }> = {
  new: { icon: 'notifications-active', tone: 'info' },
  accepted: { icon: 'thumb-up', tone: 'accent' },
  in_progress: { icon: 'directions-walk', tone: 'warning' },
  completed: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'block', tone: 'danger' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};
