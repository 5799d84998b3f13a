import * as z from 'zod/mini';
import { LANGUAGES } from '../i18n';
import { DISTANCE_UNITS, VOLUME_UNITS } from '../units';
import { id, optional, says, text } from './fields';

/** The id of the table's only row. */
export const SETTINGS_ID = 'settings';

export const settingsSchema = z.object({
  id: z._default(z.literal(SETTINGS_ID), SETTINGS_ID),
  launchCarId: optional(id),
  currency: z._default(text.check(z.maxLength(5, says('errors.currencyLength'))), '¥'),
  distanceUnit: z._default(z.enum(DISTANCE_UNITS), 'km'),
  volumeUnit: z._default(z.enum(VOLUME_UNITS), 'L'),
  language: z._default(z.enum(LANGUAGES), 'en'),
  schemaVersion: z.number(),
});

export type Settings = z.output<typeof settingsSchema>;
