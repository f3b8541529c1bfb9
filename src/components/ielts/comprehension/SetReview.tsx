import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MODULE_LABELS, type ScoredSummary } from '@/domain/ielts/attempt';
import type { ComprehensionModule } from '@/domain/ielts/comprehension/bands';
import { formatRawScore, type SetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import { findEvidenceBlockIndex, type SourceBlock } from '@/domain/ielts/comprehension/sourceText';
import type { Question } from '@/domain/ielts/questionSet';
import { type ReviewPane, useSetReview } from '@/hooks/ielts/comprehension/useSetReview';

import { AttemptHeader } from '../AttemptHeader';
import { MarkGrid } from './MarkGrid';
import { MarkStrip } from './MarkStrip';
import { QuestionReview } from './QuestionReview';
import { ReviewFooter } from './ReviewFooter';
import { SetResult } from './SetResult';
import { SourceReview } from './SourceReview';

type SetReviewProps = {
  attempt: SetAttempt & ScoredSummary;
  module: ComprehensionModule;
  questions: Question[];
  blocks: SourceBlock[];
  renderReplayButton?: (blockIndex: number) => ReactNode;
};

const SOURCE_LABELS = { reading: 'Passage', listening: 'Script' };

export function SetReview({
  attempt,
  module,
  questions,
  blocks,
  renderReplayButton,
}: SetReviewProps): ReactElement {
  const review = useSetReview(questions, attempt.progress.answers);
  const { pane, marks, selectedMark, showPane, showQuestion } = review;
  const evidenceBlockIndex = findEvidenceBlockIndex(blocks, selectedMark.evidenceQuote);
  const paneOptions: { value: ReviewPane; label: string }[] = [
    { value: 'result', label: 'Result' },
    { value: 'source', label: SOURCE_LABELS[module] },
    { value: 'questions', label: 'Questions' },
  ];

  const header = (
    <>
      {pane === 'result' ? (
        <AttemptHeader attempt={attempt} />
      ) : (
        <ScreenHeader title={MODULE_LABELS[module]}>
          <Chip label={formatRawScore(attempt)} />
        </ScreenHeader>
      )}
      <SegmentedControl label="Show" options={paneOptions} value={pane} onChange={showPane} />
      {pane === 'questions' && (
        <MarkStrip
          marks={marks}
          selectedNumber={selectedMark.number}
          onSelect={(mark) => showQuestion(mark.number)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={<ReviewFooter review={review} />}
      scrollViewProps={{ ref: review.scrollViewRef }}
    >
      {pane === 'result' && (
        <SetResult attempt={attempt} module={module}>
          <MarkGrid marks={marks} onSelect={(mark) => showQuestion(mark.number)} />
        </SetResult>
      )}
      {pane === 'questions' && (
        <QuestionReview mark={selectedMark} evidenceLabel={blocks[evidenceBlockIndex]?.label}>
          {renderReplayButton?.(evidenceBlockIndex)}
          <Button
            label={`Show in ${SOURCE_LABELS[module].toLowerCase()}`}
            variant="secondary"
            isSmall
            onPress={() => showPane('source')}
          />
        </QuestionReview>
      )}
      {pane === 'source' && (
        <SourceReview
          blocks={blocks}
          marks={marks}
          selectedMark={selectedMark}
          onSelectMark={(mark) => showQuestion(mark.number)}
          onEvidenceLayout={review.scrollTo}
          renderReplayButton={renderReplayButton}
        />
      )}
    </Screen>
  );
}
