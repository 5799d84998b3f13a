import type { ReactNode } from 'react';
import type { Option } from '../ui/chip';
import type { FieldProps } from './use-form-field';
import { ChipGroup } from '../ui/chip';
import { Toggle } from '../ui/toggle';
import { FieldFrame } from './field-frame';
import { useFormField } from './use-form-field';

export function ChipsField<V>({ form, name, label, options }: FieldProps<V, string | null> & { options: readonly Option<string>[] }): ReactNode {
  const { value, set, error } = useFormField<V, string>(form, name);
  return (
    <FieldFrame label={label} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={set} />
    </FieldFrame>
  );
}

export function ToggleField<V>({ form, name, ...props }: FieldProps<V, boolean>): ReactNode {
  const { value, set } = useFormField<V, boolean>(form, name);
  return <Toggle {...props} value={value} onChange={set} />;
}
