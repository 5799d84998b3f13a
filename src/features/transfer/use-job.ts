import type { Progress } from './progress';
import type { Repository } from '@/lib/database/repository';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getRepository } from '@/lib/database/connection';
import { describeError } from '@/lib/errors';

/** How long a job may keep the screen from drawing. */
const BREATH_MS = 100;

export type Job = {
  busy: boolean;
  /** From 0 to 1 once the job has run long enough to be worth showing, else null. */
  share: number | null;
  failure: string | null;
  run: (work: (repository: Repository, progress: Progress) => Promise<void>) => void;
};

/** Runs one long export or import at a time. */
export function useJob(): Job {
  const [state, setState] = useState<Omit<Job, 'run'>>({ busy: false, share: null, failure: null });
  const runningRef = useRef(false);

  async function run(work: Parameters<Job['run']>[0]): Promise<void> {
    if (runningRef.current)
      return;
    runningRef.current = true;
    let drawnAt = Date.now();
    const progress: Progress = async (share) => {
      if (Date.now() - drawnAt < BREATH_MS)
        return;
      setState({ busy: true, share, failure: null });
      await new Promise(resolve => setTimeout(resolve));
      drawnAt = Date.now();
    };
    setState({ busy: true, share: null, failure: null });
    const failure = await getRepository().then(repository => work(repository, progress)).then(() => null, describeError);
    runningRef.current = false;
    setState({ busy: false, share: null, failure });
    if (failure !== null)
      AccessibilityInfo.announceForAccessibility(failure);
  }

  return { ...state, run: work => void run(work) };
}
