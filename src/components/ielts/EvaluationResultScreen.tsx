import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { AttemptSummary } from '@/domain/ielts/attempt';
import { formatNextBandGoal } from '@/domain/ielts/bands';
import type { IeltsEvaluation } from '@/generated';
import { type TextLayout, useAnnotationScroll } from '@/hooks/ielts/useAnnotationScroll';
import {
  type AnnotationSelection,
  useAnnotationSelection,
} from '@/hooks/ielts/useAnnotationSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AnnotationPanel } from './AnnotationPanel';
import { AttemptHeader } from './AttemptHeader';
import { BandSummary } from './BandSummary';
import { NextSteps } from './NextSteps';

type ResultSection = 'response' | 'advice';

type EvaluationResultScreenProps = {
  attempt: AttemptSummary;
  evaluation: IeltsEvaluation;
  responseLabel: string;
  /** Renders the annotated response as direct children of the scroll view. */
  children(selection: AnnotationSelection, onTextLayout: (layout: TextLayout) => void): ReactNode;
};

/** The result of a writing or speaking attempt. */
export function EvaluationResultScreen({
  attempt,
  evaluation,
  responseLabel,
  children,
}: EvaluationResultScreenProps): ReactElement {
  const { overallBand, criteria, feedback, annotations } = evaluation;
  const [section, setSection] = useState<ResultSection>('response');
  const selection = useAnnotationSelection(annotations);
  const { scrollRef, onTextLayout } = useAnnotationScroll(selection);
  useAnnouncement(`Estimated band ${overallBand}`);

  function changeSection(newSection: ResultSection): void {
    selection.clearSelection();
    setSection(newSection);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openMaterialList(): void {
    const { module, taskKind } = attempt;
    router.dismissTo({ pathname: `/ielts/${module}`, params: { taskKind } });
  }

  const hasAnnotationPanel = section === 'response' && annotations.length > 0;
  return (
    <Screen
      isScrollable={false}
      header={<AttemptHeader attempt={attempt} />}
      footer={
        hasAnnotationPanel && (
          <AnnotationPanel selection={selection} onFinish={() => changeSection('advice')} />
        )
      }
    >
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={LIST_CONTENT_STYLE}>
        <BandSummary overallBand={overallBand} criteria={criteria} isRetake={attempt.isRetake} />
        <SegmentedControl
          label="Result section"
          options={[
            { value: 'response', label: responseLabel },
            { value: 'advice', label: formatNextBandGoal(overallBand) },
          ]}
          value={section}
          onChange={changeSection}
        />
        {section === 'response' ? (
          children(selection, onTextLayout)
        ) : (
          <>
            <NextSteps feedback={feedback} criteria={criteria} />
            <Button
              label="Practise again"
              trailingIcon="arrow-forward"
              onPress={openMaterialList}
            />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
