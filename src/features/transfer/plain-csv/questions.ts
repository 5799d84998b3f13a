import type { Option } from '@/components/ui/chip';

/** Something that the files leave open. `answer` is null until the user gives one, unless there is a safe default. */
export type Question = { id: string; prompt: string; options: Option<string>[]; answer: string | null };

/** Records a question and returns its answer so far. */
export type Decide = <V extends string>(id: string, prompt: string, options: Option<V>[], fallback?: V) => V | null;
