import { fetchInterviewTurn } from '@/api/interviewTurn';
import { synthesizeSpeech, transcribeAudio } from '@/api/media';
import type { OpenAccount } from '@/context/AccountContext';
import { listRecentCompetencyIds } from '@/db/interview/sessionRepository';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import type { InterviewState } from '@/domain/interview/interviewState';
import { saveSession } from '@/queries/interview/sessions';
import { getRecordingStore } from '@/queries/voice/recordings';
import { InterviewController } from '@/services/interview/InterviewController';
import type { VoiceServices } from '@/services/voice/createVoiceServices';
import { showToast } from '@/stores/toastStore';

const SAVE_ERROR_MESSAGE = "We couldn't save that. Check that your phone has free space.";

export function createInterviewController(
  account: OpenAccount,
  { microphone, audioPlayer }: VoiceServices,
  initialState: InterviewState,
): InterviewController {
  const { api, database, fileStore } = account;
  const { voice } = INTERVIEWERS[initialState.session.type];
  return new InterviewController(
    {
      microphone,
      audioPlayer,
      recordingStore: getRecordingStore(fileStore),
      transcribeAudio: (wavBytes, signal) => transcribeAudio(api, wavBytes, signal),
      synthesizeSpeech: (text, signal) => synthesizeSpeech(api, { text, voice }, signal),
      fetchTurn: (request, signal) => fetchInterviewTurn(api, request, signal),
      listRecentCompetencyIds: () => listRecentCompetencyIds(database, initialState.session),
      saveSession: (session, changedTurns) => saveSession(account, session, changedTurns),
      onSaveError: () => showToast({ message: SAVE_ERROR_MESSAGE, tone: 'error' }),
    },
    initialState,
  );
}
