import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatNextBandGoal } from '@/domain/ielts/bands';
import {
  describeLength,
  getResponseName,
  type WritingAttempt,
} from '@/domain/ielts/writing/writingAttempt';
import type { IeltsEvaluation } from '@/generated';
import { useAnnotationScroll } from '@/hooks/ielts/useAnnotationScroll';
import { useAnnotationSelection } from '@/hooks/ielts/useAnnotationSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AnnotatedText } from '../AnnotatedText';
import { AnnotationPanel } from '../AnnotationPanel';
import { BandSummary } from '../BandSummary';
import { NextSteps } from '../NextSteps';
import { TaskPrompt } from './TaskPrompt';
import { WritingHeader } from './WritingHeader';

type WritingResultProps = { attempt: WritingAttempt; evaluation: IeltsEvaluation };

export function WritingResult({ attempt, evaluation }: WritingResultProps): ReactElement {
  const [section, setSection] = useState<'response' | 'advice'>('response');
  const selection = useAnnotationSelection(evaluation.annotations);
  const { scrollRef, onTextLayout } = useAnnotationScroll(selection, attempt.responseText.length);
  useAnnouncement(`Estimated band ${evaluation.overallBand}`);

  function changeSection(newSection: typeof section): void {
    selection.clearSelection();
    setSection(newSection);
  }

  const hasAnnotationPanel = section === 'response' && evaluation.annotations.length > 0;
  return (
    <Screen
      isScrollable={false}
      header={<WritingHeader attempt={attempt} />}
      footer={hasAnnotationPanel && <AnnotationPanel selection={selection} />}
    >
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={LIST_CONTENT_STYLE}>
        <BandSummary
          overallBand={evaluation.overallBand}
          criteria={evaluation.criteria}
          isRetake={attempt.isRetake}
        />
        <SegmentedControl
          label="Result section"
          options={[
            { value: 'response', label: `Your ${getResponseName(attempt)}` },
            { value: 'advice', label: formatNextBandGoal(evaluation.overallBand) },
          ]}
          value={section}
          onChange={changeSection}
        />
        {section === 'advice' ? (
          <NextSteps feedback={evaluation.feedback} criteria={evaluation.criteria} />
        ) : (
          <>
            <View onLayout={onTextLayout}>
              <AnnotatedText text={attempt.responseText} selection={selection} />
            </View>
            <AppText variant="secondary">{describeLength(attempt)}</AppText>
            <SectionHeader title="The question" />
            <Card>
              <TaskPrompt attempt={attempt} />
            </Card>
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
