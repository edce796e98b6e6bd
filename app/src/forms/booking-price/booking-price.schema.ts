import { z } from 'zod';

import { rupiahSchema } from '@/utils/money';

export const bookingPriceSchema = z.object({ quoteIdr: rupiahSchema });
