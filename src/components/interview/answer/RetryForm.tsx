import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { MicrophoneRefusedBanner } from '@/components/voice/MicrophoneRefusedBanner';
import { RecorderNotice } from '@/components/voice/RecorderNotice';
import { SpeakerQuestion } from '@/components/voice/SpeakerQuestion';
import { LiveTranscript, TranscriptBubble } from '@/components/voice/TranscriptBubble';
import { getAnswerLengthError } from '@/domain/interview/answerText';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import { getTurnTitle } from '@/domain/interview/report';
import { useAnswerRetry } from '@/hooks/interview/useAnswerRetry';

import type { AnswerScreenProps } from './AnswerLoader';
import { PreviousFeedback } from './PreviousFeedback';
import { RetryRecordingControls, RetrySubmitControls } from './RetryControls';
import { ProblemCard } from '../session/ProblemCard';

export function RetryForm({ target, retries }: AnswerScreenProps): ReactElement {
  const { session, turn } = target;
  const flow = useAnswerRetry(target, retries);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      header={
        <ScreenHeader title={`Retry ${getTurnTitle(session.turns, turn.index).toLowerCase()}`} />
      }
      footer={
        <>
          {!!flow.errorMessage && <Banner tone="warning" message={flow.errorMessage} />}
          <RecorderNotice recorder={flow.recorder} />
          {flow.step === 'recording' ? (
            <RetryRecordingControls flow={flow} />
          ) : (
            <RetrySubmitControls flow={flow} />
          )}
        </>
      }
    >
      {flow.isMicrophoneRefused && (
        <MicrophoneRefusedBanner message="Microphone access is off, so type your answer." />
      )}
      {session.problem && <ProblemCard problem={session.problem} />}
      <SpeakerQuestion speakerName={INTERVIEWERS[session.type].name} question={turn.question} />
      {flow.step === 'recording' && <LiveTranscript recorder={flow.recorder} />}
      {flow.step === 'recorded' && (
        <TranscriptBubble>
          <AppText variant="reading">{flow.draft.answerText}</AppText>
        </TranscriptBubble>
      )}
      {flow.step === 'typing' && (
        <TextField
          label="Your new answer"
          hint="A retry doesn't change your report."
          error={getAnswerLengthError(flow.draft.answerText)}
          multiline
          readOnly={flow.isSubmitting}
          value={flow.draft.answerText}
          onChangeText={flow.editText}
          style={styles.input}
        />
      )}
      <PreviousFeedback target={target} retries={retries} />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
