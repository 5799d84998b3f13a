import type { ReactNode, RefObject } from 'react';
import type { TextInputProps } from 'react-native';
import type { RecordForm } from './use-record-form';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useColor } from '../ui/colors';
import { MAX_TEXT_SCALE } from '../ui/text-scale';
import { inputAfter } from './use-form-field';

type FormInputProps<V> = TextInputProps & { form: RecordForm<V>; name: string; label: string; invalid: boolean; onLeave?: () => void; inputRef: RefObject<TextInput | null> };

/** The text box of a field. Its return key moves on to the next one. */
export function FormInput<V>({ form, name, label, invalid, onLeave, inputRef, className = '', ...props }: FormInputProps<V>): ReactNode {
  const [focused, setFocused] = useState(false);
  const resting = focused ? 'border-ink' : 'border-line';

  function moveOn(): void {
    const next = inputAfter(form, name);
    if (next)
      next.focus();
    else
      inputRef.current?.blur();
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      aria-invalid={invalid}
      className={`rounded-lg border px-3 py-2 font-regular text-[1rem] text-ink ${props.multiline ? 'min-h-20' : 'min-h-12'} ${invalid ? 'border-overdue' : resting} ${className}`}
      placeholderTextColor={useColor('muted')}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      autoComplete="off"
      submitBehavior={props.multiline ? 'newline' : 'submit'}
      onSubmitEditing={moveOn}
      onFocus={() => {
        setFocused(true);
        form.status.setState({ focused: name });
      }}
      onBlur={() => {
        setFocused(false);
        onLeave?.();
      }}
      {...props}
    />
  );
}
