import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldProps } from './use-form-field';
import { FieldFrame } from './field-frame';
import { FormInput } from './form-input';
import { useFormField } from './use-form-field';

type TextFieldProps<V> = FieldProps<V, string> & Pick<TextInputProps, 'multiline' | 'placeholder' | 'autoCapitalize' | 'autoCorrect'>;

export function TextField<V>(props: TextFieldProps<V>): ReactNode {
  const { value, set, error, inputRef } = useFormField<V, string>(props.form, props.name);
  return (
    <FieldFrame label={props.label} error={error}>
      <FormInput {...props} inputRef={inputRef} invalid={error !== undefined} value={value} enterKeyHint={props.multiline ? undefined : 'next'} onChangeText={set} />
    </FieldFrame>
  );
}
