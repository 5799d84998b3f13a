import * as z from 'zod/mini';
import { id, moment, money, optional, positiveKm, says, text } from './fields';

export const EXTRA_CATEGORIES = ['wash', 'parking', 'toll', 'accessory', 'insurance', 'other'] as const;

export const extraSchema = z.object({
  id,
  carId: id,
  date: moment,
  category: z.enum(EXTRA_CATEGORIES),
  amount: money.check(z.gt(0, says('errors.notPositive'))),
  odometerKm: optional(positiveKm),
  note: optional(text),
});

export type Extra = z.output<typeof extraSchema>;
