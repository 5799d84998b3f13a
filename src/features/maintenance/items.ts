import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { cachedBy } from '@/lib/cached-by';
import { t } from '@/lib/i18n';
import { ITEM_TYPES } from '@/lib/records/maintenance';

/** What was serviced: one of the built-in types, or the owner's own label. */
export type Item = Pick<Maintenance, 'itemType' | 'customLabel'>;

export function itemName({ itemType, customLabel }: Item): string {
  return itemType === 'other' && customLabel !== null ? customLabel : t(`itemTypes.${itemType}`);
}

/** Labels that differ only in case are one item. */
export function itemKey({ itemType, customLabel }: Item): string {
  return itemType === 'other' ? `other ${customLabel?.toLowerCase()}` : itemType;
}

/** A reminder with no item type goes by its title. */
export function isReminderFor(item: Item, { itemType, title }: Reminder): boolean {
  return itemType === null || itemType === 'other' ? title.toLowerCase() === itemName(item).toLowerCase() : itemType === item.itemType;
}

/** The item that a record made from a reminder is for. A title that says more than the item's name goes into its notes. */
export function itemOfReminder({ itemType, title }: Reminder): Item & Pick<Maintenance, 'notes'> {
  const named = ITEM_TYPES.find(other => t(`itemTypes.${other}`).toLowerCase() === title.toLowerCase());
  const type = itemType ?? named ?? 'other';
  return { itemType: type, customLabel: type === 'other' ? title : null, notes: type === 'other' || type === named ? null : title };
}

/** Each item's records, oldest first, by `itemKey`. */
export const recordsByItem = cachedBy((records: readonly Maintenance[]): ReadonlyMap<string, readonly Maintenance[]> => {
  const items = new Map<string, Maintenance[]>();
  for (const record of records) {
    const key = itemKey(record);
    if (!items.get(key)?.push(record))
      items.set(key, [record]);
  }
  return items;
});

/** The shops and custom labels used before, the most recent first. */
export const namesUsed = cachedBy((records: readonly Maintenance[]) => {
  const newestFirst = [...records].reverse();
  const distinct = (column: 'shop' | 'customLabel'): string[] => [...new Set(newestFirst.map(record => record[column]))].filter(name => name !== null);
  return { shop: distinct('shop'), customLabel: distinct('customLabel') };
});
