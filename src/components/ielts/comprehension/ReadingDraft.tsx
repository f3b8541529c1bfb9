import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { READING_TIME_LIMIT_SEC, type SetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import { getPassageBlocks } from '@/domain/ielts/comprehension/sourceText';
import type { ReadingSet } from '@/domain/ielts/questionSet';
import { usePanes } from '@/hooks/ielts/comprehension/usePanes';
import { useSetDraft } from '@/hooks/ielts/comprehension/useSetDraft';

import { AttemptHeader } from '../AttemptHeader';
import { ExamTimer, TimeUpBanner } from '../ExamTimer';
import { QuestionList } from './QuestionList';
import { SourceBlockView } from './SourceBlockView';
import { SubmitAnswersButton } from './SubmitAnswersButton';

type Pane = 'passage' | 'questions';

const PANE_OPTIONS: { value: Pane; label: string }[] = [
  { value: 'passage', label: 'Passage' },
  { value: 'questions', label: 'Questions' },
];

function Passage({ set }: { set: ReadingSet }): ReactElement {
  return (
    <Column gap="xl">
      <AppText variant="section" role="heading">
        {set.title}
      </AppText>
      {getPassageBlocks(set).map((block) => (
        <SourceBlockView key={block.label} block={block} />
      ))}
    </Column>
  );
}

export function ReadingDraft({
  attempt,
  set,
}: {
  attempt: SetAttempt;
  set: ReadingSet;
}): ReactElement {
  const draft = useSetDraft(attempt, 'reading', set.questions);
  const { pane, selectPane, restoreOffset, scrollViewProps } = usePanes<Pane>('passage');

  const header = (
    <>
      <AttemptHeader attempt={attempt}>
        <ExamTimer
          attempt={attempt}
          limitSec={READING_TIME_LIMIT_SEC}
          onSave={(elapsedSec) => draft.saveProgress({ elapsedSec })}
        />
      </AttemptHeader>
      <SegmentedControl label="Show" options={PANE_OPTIONS} value={pane} onChange={selectPane} />
      {attempt.progress.elapsedSec >= READING_TIME_LIMIT_SEC && <TimeUpBanner />}
    </>
  );

  return (
    <Screen
      header={header}
      footer={pane === 'questions' && <SubmitAnswersButton draft={draft} />}
      scrollViewProps={scrollViewProps}
    >
      <Column key={pane} gap="xl" onLayout={restoreOffset}>
        {pane === 'passage' ? (
          <>
            <Passage set={set} />
            <Button
              label="Go to the questions"
              trailingIcon="arrow-forward"
              onPress={() => selectPane('questions')}
            />
          </>
        ) : (
          <QuestionList questions={set.questions} draft={draft} />
        )}
      </Column>
    </Screen>
  );
}
