import type { Repository } from './repository';
import type { Transaction } from './store';
import { isFromThisLaunch, PHOTO_FOLDERS } from '../device/file-paths';
import { deleteFile, listFiles } from '../device/files';

/** Deletes those of `paths` that no record names. Never throws: what stays behind is swept at a later launch. */
export async function deleteUnusedFiles(repository: Repository, paths: Iterable<string>): Promise<void> {
  try {
    const used = await repository.filePaths();
    for (const path of paths) {
      if (!used.has(path))
        await deleteFile(path);
    }
  }
  catch {}
}

/** A transaction that may drop photos. Their files go only after the commit, since a rollback cannot bring a file back. */
export async function transactionWithFiles<T>(repository: Repository, work: (tx: Transaction) => Promise<T>, source?: string): Promise<T> {
  const { before, result } = await repository.transaction(async tx => ({ before: await tx.filePaths(), result: await work(tx) }), source);
  await deleteUnusedFiles(repository, before);
  return result;
}

/** Removes what an interrupted form or import left. This launch's files may belong to one still under way. */
export async function sweepFiles(repository: Repository): Promise<void> {
  const paths = (await Promise.all(PHOTO_FOLDERS.map(listFiles))).flat();
  await deleteUnusedFiles(repository, paths.filter(path => !isFromThisLaunch(path)));
}
