import type { ReactNode } from 'react';
import type { DatePickerProps } from './date-picker';
import { useState } from 'react';

/** The browser's own date or time input. */
export function DatePicker({ label, value, mode, onChange, className }: DatePickerProps): ReactNode {
  // A date passes through blanks and years such as 0002 while it is typed, and only a whole one is reported.
  const [partial, setPartial] = useState<string | null>(null);

  function change({ value: typed, validity }: HTMLInputElement): void {
    setPartial(validity.valid ? null : typed);
    if (validity.valid)
      onChange(typed);
  }

  return (
    <input
      type={mode}
      required
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={label}
      className={`${className} w-full min-w-0 font-regular text-[1rem] text-ink scheme-light dark:scheme-dark`}
      value={partial ?? value}
      onChange={event => change(event.target)}
      onBlur={() => setPartial(null)}
    />
  );
}
