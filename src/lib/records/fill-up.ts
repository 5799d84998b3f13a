import * as z from 'zod/mini';
import { flag, id, moment, money, number, optional, positive, positiveKm, says, text } from './fields';

export const AMOUNTS = ['litres', 'unitPrice', 'totalCost'] as const;

export const fillUpSchema = z.object({
  id,
  carId: id,
  date: moment,
  odometerKm: positiveKm,
  litres: number.check(z.gte(0.1, says('errors.litresRange')), z.lte(500, says('errors.litresRange'))),
  unitPrice: positive,
  totalCost: money,
  /** The amount that was worked out from the other two, and that an edit works out again. */
  derived: optional(z.enum(AMOUNTS)),
  isFull: flag(true),
  missedPrevious: flag(false),
  note: optional(text),
  createdAt: moment,
  /** What the pump showed, if `unitPrice` is what a discount left. The next fill-up offers it. */
  priceBeforeDiscount: optional(positive),
});

export type FillUp = z.output<typeof fillUpSchema>;
