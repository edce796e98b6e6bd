import { z } from 'zod';

import { i18n } from '@/i18n';
import { MAX_MESSAGE_LENGTH } from '@/utils/chat-messages';

const translationSchema = z.string().trim().max(MAX_MESSAGE_LENGTH);

export const savedReplySchema = z.object({
  text: z
    .object({ en: translationSchema, id: translationSchema })
    .refine(({ en, id }) => en !== '' || id !== '', {
      error: () => i18n.t('chat:savedReplies.textRequired'),
    }),
});
