import type * as z from 'zod/mini';
import type { TextKey } from '../i18n';
import { InputError } from '../errors';
import { i18n, t } from '../i18n';
import { attachmentSchema } from './attachment';
import { carSchema } from './car';
import { extraSchema } from './extra';
import { fillUpSchema } from './fill-up';
import { maintenanceSchema } from './maintenance';
import { reminderSchema } from './reminder';
import { settingsSchema } from './settings';

/** Each table after the tables it refers to. */
export const schemas = {
  cars: carSchema,
  fillUps: fillUpSchema,
  maintenance: maintenanceSchema,
  attachments: attachmentSchema,
  extras: extraSchema,
  reminders: reminderSchema,
  settings: settingsSchema,
};

export type Table = keyof typeof schemas;
export type Row<T extends Table> = z.output<(typeof schemas)[T]>;
/** A row whose columns with defaults may be left out. */
export type NewRow<T extends Table> = z.input<(typeof schemas)[T]>;
/** A row as a form or a file gives it: any column may still be empty. */
export type Draft<T extends Table> = { [K in keyof NewRow<T>]: NewRow<T>[K] | null };

export const TABLES = Object.keys(schemas) as Table[];

export type Column = {
  name: string;
  kind: 'text' | 'number' | 'boolean';
  /** False if the column has a default. */
  required: boolean;
};

type Definition = { type: string; innerType?: { def: Definition } };

function kindOf({ type, innerType }: Definition): Column['kind'] {
  if (innerType)
    return kindOf(innerType.def);
  return type === 'number' || type === 'boolean' ? type : 'text';
}

export function columnsOf(table: Table): Column[] {
  return Object.entries<{ def: Definition }>(schemas[table].shape)
    .map(([name, { def }]) => ({ name, kind: kindOf(def), required: def.type !== 'default' }));
}

function parse(schema: z.ZodMiniType, value: unknown, column?: string): unknown {
  const result = schema.safeParse(value);
  if (result.success)
    return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues)
    fields[column ?? String(path[0])] ??= t(i18n.exists(message) ? message as TextKey : 'errors.invalid');
  throw new InputError(fields);
}

/** Checks a row and fills in its defaults, or throws an InputError with a message for each bad column. */
export function parseRow<T extends Table>(table: T, draft: Draft<T>): Row<T> {
  return parse(schemas[table], draft) as Row<T>;
}

/** As `parseRow`, for one value. */
export function parseColumn<T extends Table, K extends keyof Row<T> & string>(table: T, column: K, value: unknown): Row<T>[K] {
  const shape: Record<string, z.ZodMiniType> = schemas[table].shape;
  return parse(shape[column]!, value, column) as Row<T>[K];
}
