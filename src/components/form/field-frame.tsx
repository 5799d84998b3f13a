import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Detail } from '../ui/text';

type FieldFrameProps = { label: string; tag?: string; error?: string; hint?: string; children: ReactNode };

/** A label above a control, and its error and hint below. */
export function FieldFrame({ label, tag, error, hint, children }: FieldFrameProps): ReactNode {
  return (
    <View className="gap-1">
      <Detail weight="medium">{label}</Detail>
      {children}
      {tag ? <Detail color="good" weight="medium" className="absolute top-0 right-0 bg-page pl-1">{tag}</Detail> : null}
      {error ? <Detail role="alert" color="overdue">{error}</Detail> : null}
      {hint ? <Detail>{hint}</Detail> : null}
    </View>
  );
}
