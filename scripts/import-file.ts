import type { Repository } from '@/lib/database/repository';
import type { ByteSource } from '@/lib/device/byte-source';
import { randomUUID } from 'node:crypto';
import { restoreBackup } from '@/features/transfer/backup/restore-backup';
import { openFiles } from '@/features/transfer/open-files';
import { planImport, writeImport } from '@/features/transfer/plain-csv/plan-import';
import { UserError } from '@/lib/errors';

/** Imports as the app would with no one to ask: a backup replaces all, a plain CSV goes into a new car. Photos are checked and dropped. */
export async function importFile(repository: Repository, source: ByteSource): Promise<void> {
  const opened = await openFiles([source]);
  if (opened.kind === 'backup') {
    await restoreBackup(repository, opened.backup, 'replace', { save: async folder => `${folder}/${randomUUID()}.jpg`, deleteUnused: async () => {} });
    return;
  }
  const { plan, problem, questions } = await planImport(opened, { settings: await repository.settings(), answers: {}, newId: randomUUID });
  if (!plan)
    throw new UserError(problem ?? questions.find(question => question.answer === null)?.prompt);
  await writeImport(repository, plan);
}
