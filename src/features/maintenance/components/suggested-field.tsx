import type { ReactNode } from 'react';
import type { FieldProps } from '@/components/form/use-form-field';
import { View } from 'react-native';
import { TextField } from '@/components/form/text-field';
import { useFormValue } from '@/components/form/use-record-form';
import { Chip } from '@/components/ui/chip';

const MAX_SUGGESTIONS = 4;

/** A text field that offers the earlier entries which match what is typed. */
export function SuggestedField<V>({ earlier, ...props }: FieldProps<V, string> & { earlier: readonly string[] }): ReactNode {
  const { form, name } = props;
  const typed = useFormValue(form, values => values[name] as string).trim();
  const suggestions = earlier.filter(other => other !== typed && other.toLowerCase().includes(typed.toLowerCase())).slice(0, MAX_SUGGESTIONS);
  return (
    <View>
      <TextField {...props} />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map(suggestion => <Chip key={suggestion} label={suggestion} onPress={() => form.set(name, suggestion as never)} />)}
      </View>
    </View>
  );
}
