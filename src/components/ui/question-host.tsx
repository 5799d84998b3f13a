import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useQuestion } from './ask';
import { QuestionSheet } from './question-sheet';

/** Shows the open question over `children`, which screen readers and the keyboard cannot reach meanwhile. */
export function QuestionHost({ children }: { children: ReactNode }): ReactNode {
  const question = useQuestion(state => state.open);
  const asking = question !== null;
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={asking} {...(Platform.OS === 'web' && { inert: asking })}>{children}</View>
      {question && <QuestionSheet question={question} />}
    </>
  );
}
