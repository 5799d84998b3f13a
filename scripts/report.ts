// Prints what the app makes of a file that a user has sent: `pnpm -s report FILE`.
import type { Logbook } from '@/lib/database/logbook';
import { Buffer } from 'node:buffer';
import { open } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import process from 'node:process';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { runningCostOf } from '@/features/running-cost/running-cost';
import { openRepository } from '@/lib/database/repository';
import { describeError, UserError } from '@/lib/errors';
import { importFile } from './import-file';
import { openSqlite } from './sqlite';

function figuresOf(logbook: Logbook): object {
  const { spend, tracked, costPerKm } = runningCostOf(logbook);
  const { average, tanks } = consumptionOf(logbook.fillUps);
  return {
    fillUps: logbook.fillUps.length,
    distanceKm: tracked?.distanceKm ?? (logbook.fillUps.length > 0 ? 0 : null),
    totalSpend: spend.total,
    costPerKm,
    averageLitresPer100Km: average,
    tanks: tanks.map(({ fillUp, litresPer100Km }) => ({ odometerKm: fillUp.odometerKm, litresPer100Km })),
  };
}

async function report(path: string | undefined): Promise<void> {
  if (path === undefined)
    throw new UserError('Usage: report FILE');
  const file = await open(resolve(process.env.INIT_CWD ?? '.', path));
  const repository = await openRepository(await openSqlite());
  const read = async (offset: number, length: number): Promise<Uint8Array> => {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  };
  await importFile(repository, { name: basename(path), size: (await file.stat()).size, read }).finally(() => file.close());

  const [first, ...others] = await Promise.all((await repository.list('cars')).map(async car => ({ name: car.name, figures: figuresOf((await repository.logbook(car.id))!) })));
  if (!first)
    throw new UserError('The backup holds no car.');
  console.log(JSON.stringify({ ...first.figures, ...others.length > 0 && { otherCars: others.map(({ name, figures }) => ({ name, ...figures })) } }, null, 2));
}

report(process.argv[2]).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
