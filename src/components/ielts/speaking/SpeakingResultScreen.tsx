import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DeliveryTiles } from '@/components/voice/DeliveryTiles';
import { formatNextBandGoal } from '@/domain/ielts/bands';
import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import { combineDeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { IeltsEvaluation } from '@/generated';
import { useAnswerScroll } from '@/hooks/ielts/speaking/useAnswerScroll';
import { useAnnotationSelection } from '@/hooks/ielts/useAnnotationSelection';
import { navigateBack } from '@/hooks/navigateBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AnnotationPanel } from '../AnnotationPanel';
import { BandSummary } from '../BandSummary';
import { DeleteAttemptButton } from '../DeleteAttemptButton';
import { NextSteps } from '../NextSteps';
import { SpeakingTranscript } from './SpeakingTranscript';

type SpeakingResultScreenProps = { attempt: SpeakingAttempt; evaluation: IeltsEvaluation };

export function SpeakingResultScreen({
  attempt,
  evaluation,
}: SpeakingResultScreenProps): ReactElement {
  const [tab, setTab] = useState('answers');
  const selection = useAnnotationSelection(evaluation.annotations);
  const { turns } = attempt.progress;
  const { scrollRef, onAnswerLayout } = useAnswerScroll(turns, selection);
  useAnnouncement(`Estimated band ${evaluation.overallBand}`);
  const metrics = combineDeliveryMetrics(turns.flatMap((turn) => turn.answer?.metrics ?? []));

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title="Speaking">
          <DeleteAttemptButton attempt={attempt} onConfirm={navigateBack} />
        </ScreenHeader>
      }
      footer={
        tab === 'answers' &&
        evaluation.annotations.length > 0 && <AnnotationPanel selection={selection} />
      }
    >
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={LIST_CONTENT_STYLE}>
        <BandSummary {...evaluation} isRetake={attempt.isRetake} />
        <SegmentedControl
          label="Result section"
          options={[
            { value: 'answers', label: 'Your answers' },
            { value: 'next_steps', label: formatNextBandGoal(evaluation.overallBand) },
          ]}
          value={tab}
          onChange={(newTab) => {
            selection.clearSelection();
            setTab(newTab);
          }}
        />
        {tab === 'answers' ? (
          <>
            <DeliveryTiles metrics={metrics} />
            <SpeakingTranscript
              turns={turns}
              selection={selection}
              onAnswerLayout={onAnswerLayout}
            />
          </>
        ) : (
          <NextSteps {...evaluation} />
        )}
      </ScrollView>
    </Screen>
  );
}
