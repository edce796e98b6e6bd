import type { IconName } from '@/components/ui/Icon';
import type { Schema } from '@/services/api/types';

export const PROVIDER_KINDS = ['medical', 'transport', 'guide', 'tickets', 'admin'] as const;

export const PROVIDER_ICONS: Record<Schema<'ProviderKind'>, IconName> = {
  medical: 'local-hospital',
  transport: 'local-taxi',
  guide: 'tour',
  tickets: 'confirmation-number',
  admin: 'badge',
};
