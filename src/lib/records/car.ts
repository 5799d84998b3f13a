import * as z from 'zod/mini';
import { flag, id, km, moment, optional, text, whole } from './fields';

export const FUEL_TYPES = ['petrol', 'diesel', 'hybrid', 'lpg', 'other'] as const;

export const carSchema = z.object({
  id,
  name: text,
  plate: optional(text),
  make: optional(text),
  model: optional(text),
  year: optional(whole(1886, 2100, 'errors.notYear')),
  fuelType: z.enum(FUEL_TYPES),
  initialOdometerKm: optional(km),
  /** The reading last given under "Update odometer". It moves reminders, not cost per km. */
  readingKm: optional(km),
  readingDate: optional(moment),
  photoPath: optional(text),
  archived: flag(false),
  createdAt: moment,
  updatedAt: moment,
});

export type Car = z.output<typeof carSchema>;
