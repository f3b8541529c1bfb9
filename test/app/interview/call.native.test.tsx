import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createPhoneVoiceServices } from '@/services/voice/phoneVoiceServices';
import { emitAppState } from '@test/support/appState';
import { createInterviewApp, emitDeviceEvent } from '@test/support/interview/sessionApp';
import { buildTurn } from '@test/support/interview/sessionFactories';
import { advanceTime, pressButton } from '@test/support/testApp';
import { createSpeech, splitIntoBuffers } from '@test/support/voice/audioSignals';
import {
  audioCallLog,
  players,
  resetMockExpoAudio,
  streams,
} from '@test/support/voice/mockExpoAudio';

jest.mock('expo-audio', () => jest.requireActual('@test/support/voice/mockExpoAudio'));

/** Resolves when the second question has been spoken and the microphone is open. */
async function startListening() {
  resetMockExpoAudio();
  jest.mocked(AppState.addEventListener).mockClear();
  const app = await createInterviewApp({ services: createPhoneVoiceServices() });
  app.api.stubResponse('POST /media/tts', ({ text }) => ({
    audioUrl: `https://api.test/${encodeURIComponent(text)}`,
  }));
  await app.joinSession({ mode: 'voice', turns: [buildTurn(0)] });
  await emitDeviceEvent(() => players[0].emitEvent({ didJustFinish: true }));
  return app;
}

it('stops each audio direction before it starts the other', async () => {
  await startListening();
  await emitDeviceEvent(() =>
    splitIntoBuffers(createSpeech(6000)).forEach((samples) => streams[0].emitSamples(samples)),
  );

  await pressButton('Finish answer');

  expect(audioCallLog).toEqual([
    'setAudioMode',
    'player.play',
    'player.pause',
    'stream.start',
    'stream.stop',
    'setAudioMode',
    'player.play',
  ]);
});

it('closes the microphone in the background and opens it again only on Resume', async () => {
  await startListening();
  audioCallLog.length = 0;

  await emitAppState('background');
  await emitAppState('active');
  const callsBeforeResume = [...audioCallLog];
  await pressButton('Resume');

  expect(callsBeforeResume).toEqual(['stream.stop']);
  expect(audioCallLog.at(-1)).toBe('stream.start');
});

it('pauses when a phone call takes the microphone', async () => {
  await startListening();

  await advanceTime(1500);

  expect(screen.getByText('Paused. The microphone is off.')).toBeOnTheScreen();
});
