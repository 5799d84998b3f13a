import { parseRow } from '@/lib/records/tables';

// Valid rows for tests. Each belongs to the car `car` and is dated a day after the last one made, unless told otherwise.

let made = 0;

function fresh(prefix) {
  made += 1;
  const date = new Date(Date.UTC(2001, 0, made, 12)).toISOString().replace('.000', '');
  return { id: `${prefix}-${made}`, carId: 'car', date, createdAt: date };
}

export function aCar(fields = {}) {
  const { createdAt } = fresh('car');
  return parseRow('cars', { id: 'car', name: 'Test', fuelType: 'petrol', createdAt, updatedAt: createdAt, ...fields });
}

/** A full fill-up at 8.00 a litre. */
export function aFillUp(odometerKm, litres = 40, fields = {}) {
  return parseRow('fillUps', { ...fresh('fill-up'), odometerKm, litres, unitPrice: 8, totalCost: Math.round(litres * 800) / 100, ...fields });
}

export function aService(fields = {}) {
  return parseRow('maintenance', { ...fresh('service'), itemType: 'oilChange', cost: 300, ...fields });
}

export function anExtra(fields = {}) {
  return parseRow('extras', { ...fresh('extra'), category: 'wash', amount: 30, ...fields });
}

export function aReminder(fields) {
  return parseRow('reminders', { ...fresh('reminder'), title: 'Oil change', ...fields });
}

/** Give the lists oldest first. */
export function aLogbook(parts = {}) {
  return { car: aCar(), fillUps: [], maintenance: [], extras: [], reminders: [], ...parts };
}

/** Writes a logbook, or the parts of one, to a repository. */
export function insertLogbook(repository, parts = {}) {
  const { car, ...lists } = aLogbook(parts);
  return repository.transaction(async (tx) => {
    await tx.insert('cars', car);
    for (const [table, rows] of Object.entries(lists))
      await tx.insertMany(table, rows);
  });
}
