import { act } from '@testing-library/react-native';

import { SELF_TAUGHT_SKILL } from '@/content/ielts/speaking/selfTaughtSkill';
import { findAttempt, startAttempt, updateDraft } from '@/db/ielts/attemptRepository';
import {
  buildDraftChanges,
  buildSpeakingAttempt,
  type SpeakingAttempt,
} from '@/domain/ielts/speaking/speakingAttempt';
import { RecordingStore } from '@/voice/RecordingStore';

import { advanceTime, createTestApp, pressButton } from '../testApp';
import {
  buildSpeakingEvaluation,
  buildSpeakingProgress,
  PART_2_STEP_INDEX,
} from './speakingFactories';
import { createSpeech } from '../voice/audioSignals';

/** A phone with a speaking attempt that has `answeredCount` answers, and a working server. */
export async function createSpeakingApp(answeredCount = 0, services = {}) {
  const app = await createTestApp({ services });
  const attemptId = await startAttempt(
    app.database,
    buildSpeakingAttempt(SELF_TAUGHT_SKILL, 'academic'),
  );
  await updateDraft(
    app.database,
    attemptId,
    buildDraftChanges(buildSpeakingProgress(answeredCount)),
  );
  const recordingStore = new RecordingStore(app.fileStore);
  if (answeredCount > PART_2_STEP_INDEX) {
    await recordingStore.appendSamples(`attempt/${PART_2_STEP_INDEX}`, createSpeech(1000));
  }
  app.api.stubResponse('POST /media/tts', ({ text }) => ({ audioUrl: `https://api.test/${text}` }));
  app.api.stubResponse('POST /media/speech', { text: 'I grew up by the sea.' });
  app.api.stubResponse('POST /ielts/speaking/question', { text: 'Why do people bake bread?' });
  app.api.stubResponse('POST /ielts/evaluate', buildSpeakingEvaluation());

  const { microphone, audioPlayer } = app.services;
  const openAttempt = () => app.launch(`/ielts/speaking/${attemptId}`);
  async function runAction(action: () => void) {
    act(action);
    await advanceTime();
  }

  return {
    ...app,
    microphone,
    audioPlayer,
    recordingStore,
    openAttempt,
    runAction,
    readAttempt: () => findAttempt(app.database, attemptId) as Promise<SpeakingAttempt>,
    emitSpeech: (durationMs: number) => runAction(() => microphone.emitSpeech(durationMs)),
    emitSilence: (durationMs: number) => runAction(() => microphone.emitSilence(durationMs)),
    async startTest() {
      await openAttempt();
      await pressButton(/^(Start|Continue) the test$/);
      await advanceTime();
    },
    async finishExaminerSpeech() {
      while (audioPlayer.isPlaying) await runAction(() => audioPlayer.endPlayback());
    },
  };
}

/** Resolves when the examiner has finished speaking. */
export async function startListening(answeredCount = 0) {
  const app = await createSpeakingApp(answeredCount);
  await app.startTest();
  await app.finishExaminerSpeech();
  return app;
}
