/** Told how far a job has come, from 0 to 1. The job waits for it, which gives a screen time to draw. */
export type Progress = (share: number) => Promise<void> | void;

const STEP = 250;

/** `items.map(read)`, with a report of progress every few hundred. */
export async function mapInSteps<T, R>(items: readonly T[], read: (item: T, index: number) => R, progress?: Progress): Promise<R[]> {
  const results: R[] = [];
  for (let start = 0; start < items.length; start += STEP) {
    await progress?.(start / items.length);
    items.slice(start, start + STEP).forEach((item, index) => results.push(read(item, start + index)));
  }
  return results;
}

/** The progress of a stage that takes a job from the share `from` to the share `to`. */
export function stageOf(progress: Progress | undefined, from: number, to: number): Progress {
  return share => progress?.(from + share * (to - from));
}
