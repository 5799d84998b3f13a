import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { RecordForm } from './use-record-form';
import { useField } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';

type NameOf<V, T> = { [K in keyof V]: V[K] extends T ? K : never }[keyof V] & string;

/** What every field takes. `name` must be that of a value of type `T`. */
export type FieldProps<V, T> = { form: RecordForm<V>; name: NameOf<V, T>; label: string };

type FormField<T> = { value: T; set: (value: T) => void; error: string | undefined; inputRef: RefObject<TextInput | null> };

export function useFormField<V, T>(form: RecordForm<V>, name: string): FormField<T> {
  const field = useField({ form: form.api, name });
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    form.fields.set(name, inputRef.current);
    return () => void form.fields.delete(name);
  }, [form, name]);

  const set = (value: T): void => form.set(name as keyof V & string, value as never);
  return { value: field.state.value as T, set, error: field.state.meta.errorMap.onSubmit as string | undefined, inputRef };
}

/** The text input after `name`, which Next moves to. */
export function inputAfter<V>(form: RecordForm<V>, name: string | null): TextInput | undefined {
  const fields = [...form.fields];
  const index = fields.findIndex(([other]) => other === name);
  return index < 0 ? undefined : fields.slice(index + 1).find(([, input]) => input)?.[1] ?? undefined;
}
