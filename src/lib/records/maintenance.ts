import * as z from 'zod/mini';
import { id, moment, money, optional, positiveKm, says, text } from './fields';

export const ITEM_TYPES = ['oilChange', 'brakePads', 'tyres', 'service', 'inspection', 'other'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const maintenanceSchema = z.object({
  id,
  carId: id,
  date: moment,
  odometerKm: optional(positiveKm),
  itemType: z.enum(ITEM_TYPES),
  customLabel: optional(text),
  cost: money,
  shop: optional(text),
  notes: optional(text),
  createdAt: moment,
}).check(z.refine(record => record.itemType !== 'other' || record.customLabel !== null, { ...says('errors.required'), path: ['customLabel'] }));

export type Maintenance = z.output<typeof maintenanceSchema>;
