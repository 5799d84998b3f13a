import type { ReactNode } from 'react';
import type { FieldProps } from './use-form-field';
import type { NumberEntry } from '@/lib/number-entry';
import type { Measure } from '@/lib/units';
import { useTranslation } from 'react-i18next';
import { readNumber, readsBothWays } from '@/lib/numbers';
import { FieldFrame } from './field-frame';
import { FormInput } from './form-input';
import { useFormField } from './use-form-field';

type NumberFieldProps<V> = FieldProps<V, NumberEntry> & { measure: Measure; unit?: string; hint?: string; placeholder?: string };

/** Read its value with `readEntry` and the same measure. */
export function NumberField<V>({ label, measure, unit, hint, className, ...props }: NumberFieldProps<V>): ReactNode {
  const { t } = useTranslation();
  const { value, set, error, inputRef } = useFormField<V, NumberEntry>(props.form, props.name);
  const fullLabel = unit ? t('common.withUnit', { label, unit }) : label;
  const reading = value.kept === undefined && readsBothWays(value.text) ? t('form.readAs', { value: readNumber(value.text, measure.style) }) : null;
  return (
    <FieldFrame label={fullLabel} error={error} hint={[reading, hint].filter(Boolean).join(' · ')} className={className}>
      <FormInput
        {...props}
        label={fullLabel}
        inputRef={inputRef}
        invalid={error !== undefined}
        value={value.text}
        inputMode={measure.decimals[1] === 0 ? 'numeric' : 'decimal'}
        selectTextOnFocus
        onChangeText={text => set({ text })}
      />
    </FieldFrame>
  );
}
