import { z } from 'zod';

import { i18n } from '@/i18n';
import type { Schema } from '@/services/api/types';

export const MAX_REASON_LENGTH = 300;

export const rejectRequestSchema = z
  .object({
    rejectPreset: z.custom<Schema<'RejectPreset'> | null>(),
    rejectReason: z.string().trim().max(MAX_REASON_LENGTH),
  })
  .refine(({ rejectPreset, rejectReason }) => rejectPreset !== null || rejectReason !== '', {
    path: ['rejectPreset'],
    error: () => i18n.t('requestWork:reject.needsReason'),
  });
