import { InputError, UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';

const WORDED = ['date', 'time', 'odometerKm', 'litres', 'unitPrice', 'totalCost', 'isFull', 'missedPrevious', 'note'] as const;

/** Rows are numbered as a spreadsheet shows them: from 1, and a cell with line breaks adds none. */
export function rowError(file: string, row: number, problem: string): UserError {
  return new UserError(t('transfer.row', { file, row, problem }));
}

/** A refusal of one cell, for `inRow` to place. */
export function badCell(column: string): InputError {
  return new InputError({ [column]: t('errors.invalid') });
}

/** Runs `read`, and turns a refused cell into "Row 14 of fillups: invalid odometer". */
export function inRow<T>(file: string, row: number, read: () => T): T {
  try {
    return read();
  }
  catch (error) {
    if (!(error instanceof InputError))
      throw error;
    const [column, message] = Object.entries(error.fields)[0]!;
    const worded = WORDED.find(name => name === column);
    const problem = t('transfer.invalid', { column: worded ? t(`transfer.columns.${worded}`) : column });
    const explains = [t('errors.tooLong'), t('errors.nulCharacter'), t('errors.litresRange')].includes(message);
    throw rowError(file, row, explains ? t('transfer.because', { problem, reason: message }) : problem);
  }
}
