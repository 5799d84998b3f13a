import type { Language } from '../i18n';
import type { Connection } from './sql';
import { UserError } from '../errors';
import { t } from '../i18n';
import { atomically } from './sql';

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
const MIGRATIONS = [`
  CREATE TABLE cars (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, plate TEXT, make TEXT, model TEXT, year INTEGER,
    fuelType TEXT NOT NULL, initialOdometerKm REAL, readingKm REAL, readingDate TEXT, photoPath TEXT,
    archived INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE fillUps (
    id TEXT PRIMARY KEY, carId TEXT NOT NULL REFERENCES cars ON DELETE CASCADE,
    date TEXT NOT NULL, odometerKm REAL NOT NULL, litres REAL NOT NULL, unitPrice REAL NOT NULL,
    totalCost REAL NOT NULL, derived TEXT, isFull INTEGER NOT NULL, missedPrevious INTEGER NOT NULL,
    note TEXT, createdAt TEXT NOT NULL, priceBeforeDiscount REAL
  ) STRICT;
  CREATE INDEX fillUpsByCar ON fillUps (carId);

  CREATE TABLE maintenance (
    id TEXT PRIMARY KEY, carId TEXT NOT NULL REFERENCES cars ON DELETE CASCADE,
    date TEXT NOT NULL, odometerKm REAL, itemType TEXT NOT NULL, customLabel TEXT, cost REAL NOT NULL,
    shop TEXT, notes TEXT, createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX maintenanceByCar ON maintenance (carId);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY, maintenanceId TEXT NOT NULL REFERENCES maintenance ON DELETE CASCADE,
    filePath TEXT NOT NULL, mimeType TEXT NOT NULL, createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX attachmentsByRecord ON attachments (maintenanceId);

  CREATE TABLE extras (
    id TEXT PRIMARY KEY, carId TEXT NOT NULL REFERENCES cars ON DELETE CASCADE,
    date TEXT NOT NULL, category TEXT NOT NULL, amount REAL NOT NULL, odometerKm REAL, note TEXT
  ) STRICT;
  CREATE INDEX extrasByCar ON extras (carId);

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY, carId TEXT NOT NULL REFERENCES cars ON DELETE CASCADE,
    title TEXT NOT NULL, itemType TEXT, dueDate TEXT, dueOdometerKm REAL,
    leadDays INTEGER NOT NULL, leadKm REAL NOT NULL, repeatMonths INTEGER, repeatKm REAL,
    status TEXT NOT NULL, startDate TEXT, startOdometerKm REAL, lastDoneAt TEXT, doneOdometerKm REAL,
    maintenanceId TEXT REFERENCES maintenance ON DELETE SET NULL, previousId TEXT,
    alertDate TEXT, snoozedUntil TEXT, distanceAlerted INTEGER NOT NULL, notificationId TEXT
  ) STRICT;
  CREATE INDEX remindersByCar ON reminders (carId);
  CREATE INDEX remindersByRecord ON reminders (maintenanceId);

  CREATE TABLE settings (
    id TEXT PRIMARY KEY CHECK (id = 'settings'), launchCarId TEXT REFERENCES cars ON DELETE SET NULL,
    currency TEXT NOT NULL, distanceUnit TEXT NOT NULL, volumeUnit TEXT NOT NULL,
    language TEXT NOT NULL, schemaVersion INTEGER NOT NULL
  ) STRICT;
  INSERT INTO settings VALUES ('settings', NULL, '¥', 'km', 'L', 'en', 1);
`];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Brings a database up to date. A new one starts in `language`; one from a newer app is left untouched. */
export async function migrate(connection: Connection, language: Language): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const found = row!.user_version;
  if (found > SCHEMA_VERSION)
    throw new UserError(t('errors.newerDatabase'));
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (let version = found; version < SCHEMA_VERSION; version++) {
    await atomically(connection, async () => {
      await connection.execAsync(`${MIGRATIONS[version]}; UPDATE settings SET schemaVersion = ${version + 1}; PRAGMA user_version = ${version + 1}`);
      if (version === 0)
        await connection.runAsync('UPDATE settings SET language = ?', [language]);
    });
  }
}
