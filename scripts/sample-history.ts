import type { Repository } from '@/lib/database/repository';
import type { Settings } from '@/lib/records/settings';
import type { Row } from '@/lib/records/tables';
import { Buffer } from 'node:buffer';
import { writeBackup } from '@/features/transfer/backup/write-backup';
import { openRepository } from '@/lib/database/repository';
import { daysAfter, toDay, toMoment } from '@/lib/dates';
import { roundMoney } from '@/lib/money';
import { EXTRA_CATEGORIES } from '@/lib/records/extra';
import { SETTINGS_ID } from '@/lib/records/settings';
import { parseRow } from '@/lib/records/tables';
import { openSqlite } from './sqlite';

export const SAMPLE_CAR = 'sample';

const DAY_MS = 86_400_000;
const ITEMS = ['oilChange', 'service', 'oilChange', 'tyres', 'oilChange', 'inspection', 'brakePads'] as const;

export type SampleOptions = { name?: string; price?: number; settings?: Partial<Settings> };

/** An invented car with `count` records up to yesterday, over at most 20 years: 80% fill-ups, 10% services, 10% extras. */
export async function sampleHistory(count: number, { name = 'Golf', price = 7.6, settings = {} }: SampleOptions = {}): Promise<Repository> {
  let seed = count;
  const between = (low: number, high: number): number => low + (high - low) * (seed = seed * 48_271 % 2_147_483_647) / 2_147_483_647;
  const step = Math.min(8, 20 * 365 / count) * DAY_MS;
  const rows = { fillUps: [] as Row<'fillUps'>[], maintenance: [] as Row<'maintenance'>[], extras: [] as Row<'extras'>[] };
  let odometerKm = 20_000;

  for (let index = 0; index < count; index++) {
    const date = toMoment(new Date(Date.now() - DAY_MS - (count - 1 - index) * step));
    const common = { id: `record-${String(index).padStart(29, '0')}`, carId: SAMPLE_CAR, date, createdAt: date };
    if (index % 10 === 4) {
      rows.maintenance.push(parseRow('maintenance', { ...common, odometerKm, itemType: ITEMS[rows.maintenance.length % ITEMS.length]!, cost: Math.round(between(30, 110) * price), shop: 'Riverside Motors' }));
    }
    else if (index % 10 === 7) {
      rows.extras.push(parseRow('extras', { ...common, category: EXTRA_CATEGORIES[rows.extras.length % 4]!, amount: Math.round(between(3, 20) * price) }));
    }
    else {
      const km = Math.round(between(420, 620));
      const [litres, unitPrice] = [roundMoney(km * between(0.066, 0.078)), roundMoney(price * (1 + Math.sin(index / 9) / 16))];
      odometerKm += km;
      rows.fillUps.push(parseRow('fillUps', { ...common, odometerKm, litres, unitPrice, totalCost: roundMoney(litres * unitPrice), derived: 'totalCost' }));
    }
  }

  const repository = await openRepository(await openSqlite());
  const [createdAt, today] = [toMoment(new Date()), toDay(new Date())];
  await repository.transaction(async (tx) => {
    await tx.insert('cars', { id: SAMPLE_CAR, name, plate: 'AB 123 CD', fuelType: 'petrol', createdAt, updatedAt: createdAt });
    for (const table of ['fillUps', 'maintenance', 'extras'] as const)
      await tx.insertMany(table, rows[table]);
    const reminder = { carId: SAMPLE_CAR, startDate: daysAfter(today, -120), startOdometerKm: odometerKm - 4600 };
    await tx.insert('reminders', { ...reminder, id: 'oil', title: 'Oil change', itemType: 'oilChange', dueOdometerKm: odometerKm + 400, dueDate: daysAfter(today, 60), repeatKm: 5000, repeatMonths: 6 });
    await tx.insert('reminders', { ...reminder, id: 'pads', title: 'Brake pads', itemType: 'brakePads', dueOdometerKm: odometerKm + 9000 });
    await tx.insert('reminders', { ...reminder, id: 'test', title: 'Inspection', itemType: 'inspection', dueDate: daysAfter(today, 245), repeatMonths: 12 });
    await tx.update('settings', SETTINGS_ID, settings);
  });
  return repository;
}

export async function backupOf(repository: Repository, readPhoto: Parameters<typeof writeBackup>[1] = async () => null): Promise<Buffer> {
  const parts: Uint8Array[] = [];
  await writeBackup(repository, readPhoto, bytes => parts.push(bytes));
  return Buffer.concat(parts);
}
