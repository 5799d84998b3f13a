import type { ReactNode } from 'react';
import type { FieldProps } from './use-form-field';
import type { NumberEntry } from '@/lib/number-entry';
import type { Measure } from '@/lib/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { readNumber, readsBothWays } from '@/lib/numbers';
import { FieldFrame } from './field-frame';
import { FormInput } from './form-input';
import { useFormField } from './use-form-field';

export type NumberFieldProps<V> = FieldProps<V, NumberEntry> & {
  measure: Measure;
  unit?: string;
  hint?: string;
  placeholder?: string;
  /** A value worked out from other fields. It fills the field for as long as nothing is typed there. */
  derived?: string;
  onTyped?: () => void;
};

/** Read its value with `readEntry` and the same measure. */
export function NumberField<V>({ label, measure, unit, hint, derived, onTyped, ...props }: NumberFieldProps<V>): ReactNode {
  const { t } = useTranslation();
  const { value, set, error, inputRef } = useFormField<V, NumberEntry>(props.form, props.name);
  // After the user deletes a derived value it waits as a placeholder, or it would spring back under their thumb.
  const [cleared, setCleared] = useState(false);
  const fullLabel = unit ? t('common.withUnit', { label, unit }) : label;
  const reading = value.kept === undefined && readsBothWays(value.text) ? t('form.readAs', { value: readNumber(value.text, measure.style) }) : null;
  return (
    <FieldFrame label={fullLabel} tag={derived && t('form.derived')} error={error} hint={[reading, hint].filter(Boolean).join(' · ')}>
      <FormInput
        {...props}
        label={fullLabel}
        inputRef={inputRef}
        invalid={error !== undefined}
        value={cleared ? value.text : derived ?? value.text}
        placeholder={derived ?? props.placeholder}
        className={`tabular-nums ${derived ? 'border-dashed bg-card' : ''}`}
        inputMode={measure.decimals[1] === 0 ? 'numeric' : 'decimal'}
        // On iOS a return key would add a toolbar of its own to a number pad.
        enterKeyHint={Platform.OS === 'ios' ? undefined : 'next'}
        // Only a value that the app filled in. The selection comes a moment after the focus, and would swallow a quick first digit.
        selectTextOnFocus={value.kept !== undefined || derived !== undefined}
        onLeave={() => setCleared(false)}
        onChangeText={(text) => {
          setCleared(text === '');
          set({ text });
          onTyped?.();
        }}
      />
    </FieldFrame>
  );
}
