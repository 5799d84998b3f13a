import type { AnyFormApi } from '@tanstack/react-form';
import type { TextInput } from 'react-native';
import type { StoreApi } from 'zustand';
import type { Repository } from '@/lib/database/repository';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import { getRepository } from '@/lib/database/connection';
import { tickSaved } from '@/lib/device/haptics';
import { describeError, InputError } from '@/lib/errors';
import { goBack } from '@/lib/navigation';

/** Resolves with true to go back, false if the user backed out, or a function that says what follows the write. */
export type FormAction<V> = (values: V, repository: Repository) => Promise<boolean | (() => void)>;

export type RecordForm<V> = {
  api: AnyFormApi;
  /** The mounted fields in order, each with its text input if it has one. */
  fields: Map<string, TextInput | null>;
  status: StoreApi<Status>;
  set: <K extends keyof V & string>(name: K, value: V[K]) => void;
  setAll: (values: Partial<V>) => void;
  focus: (name: keyof V & string) => void;
  /** Runs a save or a delete, one at a time. A failure keeps the form open and shows why. */
  run: (action: FormAction<V>) => void;
  /** Makes Save wait for a value that is on its way, such as a photo. If it does not arrive, a waiting Save is called off. */
  holdSave: (arrived: Promise<boolean>) => void;
  /** Starts over with other values, as the form for a next record. */
  restart: (values: V) => void;
};

type Status = { phase: 'editing' | 'working' | 'finished'; failure: string | null; focused: string | null; untouched: unknown };

function createRecordForm<V>(api: AnyFormApi): RecordForm<V> {
  const fields = new Map<string, TextInput | null>();
  const status = createStore<Status>(() => ({ phase: 'editing', failure: null, focused: null, untouched: api.state.values }));
  let failed = false;
  let arriving: Promise<boolean> | null = null;

  function clearErrors(): void {
    if (!failed)
      return;
    failed = false;
    api.setErrorMap({ onSubmit: { fields: {} } });
    status.setState({ failure: null });
  }

  function set(name: string, value: unknown): void {
    api.setFieldValue(name, value as never);
    // One field can answer another's error, as a date does an odometer's.
    clearErrors();
  }

  function showFailure(error: unknown): void {
    failed = true;
    const messages = error instanceof InputError ? error.fields : {};
    const firstShown = [...fields.keys()].find(name => name in messages);
    api.setErrorMap({ onSubmit: { fields: messages } });
    const input = firstShown === undefined ? null : fields.get(firstShown);
    // Taking the focus scrolls a field's error into view. A field that has it already may be scrolled
    // away, so its error, like any other, goes above Save too, where it cannot be missed.
    const scrolls = input && !input.isFocused();
    input?.focus();
    status.setState({ phase: 'editing', failure: scrolls ? null : describeError(error) });
    AccessibilityInfo.announceForAccessibility(describeError(error));
  }

  async function run(action: FormAction<V>): Promise<void> {
    if (status.getState().phase !== 'editing')
      return;
    clearErrors();
    status.setState({ phase: 'working' });
    try {
      const outcome = await (arriving ?? true) && await action(api.state.values as V, await getRepository());
      status.setState({ phase: outcome ? 'finished' : 'editing' });
      if (outcome) {
        tickSaved();
        (outcome === true ? goBack : outcome)();
      }
    }
    catch (error) {
      showFailure(error);
    }
  }

  return {
    api,
    fields,
    status,
    set,
    setAll: values => Object.entries(values).forEach(([name, value]) => set(name, value)),
    focus: name => fields.get(name)?.focus(),
    run: action => void run(action),
    holdSave(arrived) {
      arriving = arrived.finally(() => {
        arriving = null;
      });
    },
    restart(values) {
      // The next render would put changed defaults back, and the old values with them.
      api.reset(values, { keepDefaultValues: true });
      status.setState({ phase: 'editing', untouched: values });
    },
  };
}

/** Name each value after its record's column, and an InputError finds its field by itself. */
export function useRecordForm<V extends object>(initial: () => V): RecordForm<V> {
  const [defaultValues] = useState(initial);
  const api = useForm({ defaultValues });
  const [form] = useState(() => createRecordForm<V>(api));
  return form;
}

/** Re-renders the calling component alone when what `select` returns changes. */
export function useFormValue<V, T>(form: RecordForm<V>, select: (values: V) => T): T {
  return useStore(form.api.store, state => select(state.values as V));
}
