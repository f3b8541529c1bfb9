import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Orb } from '@/components/ui/Orb';
import { Column } from '@/components/ui/Stack';
import { SpeakerQuestion } from '@/components/voice/SpeakerQuestion';
import { LiveTranscript } from '@/components/voice/TranscriptBubble';
import { COLORS } from '@/constants/colors';
import type { SpeakingPhase } from '@/domain/ielts/speaking/speakingReducer';
import { EXAMINER, type SpeakingStep } from '@/domain/ielts/speaking/speakingTest';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';

type QuestionViewProps = { phase: SpeakingPhase; step: SpeakingStep; recorder: AnswerRecorder };

const ORB_HEIGHT_RATIO = 0.13;
const MIN_TRANSCRIPT_HEIGHT = 104;
/** The approximate height of the header, the question and the recording controls. */
const RESERVED_HEIGHT = 600;

const EXAMINER_ACTIVITIES: Partial<Record<SpeakingPhase, string>> = {
  loading_question: 'thinking…',
  asking: 'speaking',
  no_speech: 'waiting',
};

/** A question of Part 1 or Part 3, while it is asked and while it is answered. */
export function QuestionView({ phase, step, recorder }: QuestionViewProps): ReactElement {
  const { height } = useWindowDimensions();
  const transcriptHeight = Math.max(MIN_TRANSCRIPT_HEIGHT, height - RESERVED_HEIGHT);
  const isAsking = phase === 'asking';
  const examinerActivity = EXAMINER_ACTIVITIES[phase];
  // In a short window, the "no speech" banner leaves no room for the large orb.
  const isOrbHidden = !useIsTallWindow() && phase === 'no_speech';

  if (!examinerActivity || isOrbHidden) {
    return (
      <>
        <SpeakerQuestion speakerName={EXAMINER.name} question={step.question} />
        {phase !== 'no_speech' && (
          <LiveTranscript recorder={recorder} maxHeight={transcriptHeight} />
        )}
      </>
    );
  }

  return (
    <Column align="center" justify="center" style={styles.container}>
      <Orb
        name={EXAMINER.name}
        size={height * ORB_HEIGHT_RATIO}
        ringCount={3}
        isPulsing={isAsking}
      />
      <AppText variant="label" color={COLORS.brandText}>
        {EXAMINER.name} is {examinerActivity}
      </AppText>
      {isAsking && step.introduction !== '' && (
        <AppText variant="secondary" isCentered>
          {step.introduction}
        </AppText>
      )}
      {phase === 'loading_question' ? (
        <AppText color={COLORS.textSecondary} isCentered>
          In this part, give your opinion, then a reason and an example.
        </AppText>
      ) : (
        <AppText variant="question" isCentered>
          {step.question}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
