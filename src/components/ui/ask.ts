import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { t } from '@/lib/i18n';

export type Choice<V> = { value: V; label: string; detail?: string; danger?: boolean; selected?: boolean };

export type Question<V> = {
  title: string;
  message?: string;
  choices: readonly Choice<V>[];
  /** Replaces "Cancel". */
  cancelLabel?: string;
};

export type OpenQuestion = Question<unknown> & { answer: (value: unknown) => void };

export const useQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** Asks in a sheet, and resolves with the chosen value or with null if it is dismissed. */
export function ask<const V>(question: Question<V>): Promise<V | null> {
  useQuestion.getState().open?.answer(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function answer(value: unknown): void {
      useQuestion.setState(({ open }) => ({ open: open?.answer === answer ? null : open }));
      resolve(value as V | null);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export async function confirm({ action, danger, ...question }: Omit<Question<true>, 'choices'> & { action: string; danger?: boolean }): Promise<boolean> {
  return await ask({ ...question, choices: [{ value: true, label: action, danger }] }) === true;
}

/** Runs `remove` if the user confirms, and says whether they did. */
export async function confirmDelete(question: Pick<Question<true>, 'title' | 'message'>, remove: () => Promise<unknown>): Promise<boolean> {
  const confirmed = await confirm({ ...question, action: t('common.delete'), danger: true });
  if (confirmed)
    await remove();
  return confirmed;
}
