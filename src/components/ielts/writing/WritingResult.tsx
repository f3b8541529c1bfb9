import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  describeLength,
  getResponseName,
  type WritingAttempt,
} from '@/domain/ielts/writing/writingAttempt';
import type { IeltsEvaluation } from '@/generated';

import { AnnotatedText } from '../AnnotatedText';
import { EvaluationResultScreen } from '../EvaluationResultScreen';
import { TaskPrompt } from './TaskPrompt';

type WritingResultProps = { attempt: WritingAttempt; evaluation: IeltsEvaluation };

export function WritingResult({ attempt, evaluation }: WritingResultProps): ReactElement {
  const textRange = { startIndex: 0, endIndex: attempt.responseText.length };
  return (
    <EvaluationResultScreen
      attempt={attempt}
      evaluation={evaluation}
      responseLabel={`Your ${getResponseName(attempt)}`}
    >
      {(selection, onTextLayout) => (
        <>
          <View onLayout={(event) => onTextLayout({ ...textRange, ...event.nativeEvent.layout })}>
            <AnnotatedText text={attempt.responseText} selection={selection} />
          </View>
          <AppText variant="secondary">{describeLength(attempt)}</AppText>
          <SectionHeader title="The question" />
          <Card>
            <TaskPrompt attempt={attempt} />
          </Card>
        </>
      )}
    </EvaluationResultScreen>
  );
}
