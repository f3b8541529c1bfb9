import { Fragment, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RecordingPlayer } from '@/components/voice/RecordingPlayer';
import { getAnswerStartIndex } from '@/domain/ielts/speaking/speakingAttempt';
import type { SpeakingTurn } from '@/domain/ielts/speaking/speakingReducer';
import { PART_TITLES } from '@/domain/ielts/speaking/speakingTest';
import type { TextLayout } from '@/hooks/ielts/useAnnotationScroll';
import type { AnnotationSelection } from '@/hooks/ielts/useAnnotationSelection';

import { AnnotatedText } from '../AnnotatedText';

type SpeakingTranscriptProps = {
  turns: SpeakingTurn[];
  /** Absent until the test has been marked. */
  selection?: AnnotationSelection;
  onTextLayout?: (layout: TextLayout) => void;
};

/** The approximate height of the question and the replay row above an answer's text. */
const CARD_HEADER_HEIGHT = 140;

export function SpeakingTranscript({
  turns,
  selection,
  onTextLayout,
}: SpeakingTranscriptProps): ReactElement {
  function handleCardLayout(turnIndex: number, { y, height }: LayoutRectangle): void {
    onTextLayout?.({
      startIndex: getAnswerStartIndex(turns, turnIndex),
      endIndex: getAnswerStartIndex(turns, turnIndex + 1),
      y: y + CARD_HEADER_HEIGHT,
      height: height - CARD_HEADER_HEIGHT,
    });
  }

  return (
    <>
      {turns.map(({ part, question, answer }, turnIndex) => (
        <Fragment key={turnIndex}>
          {part !== turns[turnIndex - 1]?.part && (
            <SectionHeader title={`Part ${part}: ${PART_TITLES[part]}`} />
          )}
          <Card onLayout={(event) => handleCardLayout(turnIndex, event.nativeEvent.layout)}>
            <AppText variant="row">{question}</AppText>
            {answer ? (
              <RecordingPlayer recordingId={answer.recordingId} />
            ) : (
              <AppText variant="secondary">Skipped</AppText>
            )}
            {answer && selection && (
              <AnnotatedText
                text={answer.transcript}
                selection={selection}
                startIndex={getAnswerStartIndex(turns, turnIndex)}
              />
            )}
            {answer && !selection && <AppText variant="reading">{answer.transcript}</AppText>}
          </Card>
        </Fragment>
      ))}
    </>
  );
}
