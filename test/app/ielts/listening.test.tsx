import { act, screen } from '@testing-library/react-native';

import { LISTENING_SETS } from '@/content/ielts/listening';
import type { PlaybackResult } from '@/services/voice/AudioPlayer';
import { emitAppState } from '@test/support/appState';
import { insertScoredSet, insertSetDraft } from '@test/support/ielts/setAttempts';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

const [HALL_SET] = LISTENING_SETS;
const TTS_ROUTE = 'POST /media/tts';
const SPEECH_RESPONSE = { audioUrl: 'https://api.example.com/media/audio/line.mp3' };

const getLinePath = (lineIndex: number) =>
  `listening/listening-village-hall-booking/${lineIndex}.mp3`;
const getLineUri = (lineIndex: number) => `file:///${getLinePath(lineIndex)}`;

async function createListeningApp() {
  const app = await createTestApp();
  const { audioPlayer } = app.services;
  app.api.stubResponse(TTS_ROUTE, SPEECH_RESPONSE);
  app.api.stubResponse(`GET ${SPEECH_RESPONSE.audioUrl}`, () => new Uint8Array([1, 2, 3]).buffer);

  return {
    ...app,
    audioPlayer,
    async openDraft(progress = {}) {
      const path = await insertSetDraft(app.database, HALL_SET, progress);
      await app.launch(path);
      return path;
    },
    async endLine(result?: PlaybackResult) {
      act(() => audioPlayer.endPlayback(result));
      await advanceTime();
    },
    /** The first line is synthesised, and every later request stays pending. */
    stallAfterFirstLine() {
      app.api.stubResponse(TTS_ROUTE, ({ text }) =>
        text === HALL_SET.script[0].text ? SPEECH_RESPONSE : new Promise(() => undefined),
      );
    },
  };
}

describe('listening audio', () => {
  it("requests each line as shared audio in its speaker's voice", async () => {
    const app = await createListeningApp();

    await app.openDraft();

    expect(app.api.getRequestBodies(TTS_ROUTE).slice(0, 2)).toEqual([
      { text: HALL_SET.script[0].text, voice: 'male_1', cacheScope: 'shared' },
      { text: HALL_SET.script[1].text, voice: 'female_1', cacheScope: 'shared' },
    ]);
  });

  it('starts playing before the later lines are ready', async () => {
    const app = await createListeningApp();
    app.stallAfterFirstLine();
    await app.openDraft();

    await pressButton('Play');

    expect(app.audioPlayer.playedUris).toEqual([getLineUri(0)]);
  });

  it('explains a slow line', async () => {
    const app = await createListeningApp();
    app.stallAfterFirstLine();
    await app.openDraft();
    await pressButton('Play');

    await app.endLine();
    await advanceTime(3000);

    expect(screen.getByText('Still loading…')).toBeOnTheScreen();
  });

  it('keeps playing while a question is answered', async () => {
    const app = await createListeningApp();
    await app.openDraft();
    await pressButton('Play');

    await fillField(/^Question 1:/, 'Brayshaw');

    expect(screen.getByText('Check answers · 1/10')).toBeOnTheScreen();
    expect(app.audioPlayer.isPlaying).toBe(true);
  });

  it('does not start a loading line once the app is in the background', async () => {
    const app = await createListeningApp();
    const resolveSpeech = app.api.stubPendingResponse(TTS_ROUTE);
    await app.openDraft();
    await pressButton('Play');

    await emitAppState('background');
    resolveSpeech(SPEECH_RESPONSE);
    await advanceTime();
    await emitAppState('active');

    expect(app.audioPlayer.playedUris).toEqual([]);
  });

  it('resumes at the same line after a restart', async () => {
    const app = await createListeningApp();
    const path = await app.openDraft();
    await pressButton('Play');
    await app.endLine();

    await app.launch(path);
    await pressButton('Play');

    expect(app.audioPlayer.playedUris).toEqual([getLineUri(0), getLineUri(1), getLineUri(1)]);
  });

  it('keeps an answer that was typed during playback after a restart', async () => {
    const app = await createListeningApp();
    const path = await app.openDraft();
    await pressButton('Play');
    await fillField(/^Question 1:/, 'Brayshaw');
    await app.endLine();

    await app.launch(path);

    expect(await screen.findByDisplayValue('Brayshaw')).toBeOnTheScreen();
  });

  it('plays offline once it is stored', async () => {
    const app = await createListeningApp();
    const path = await app.openDraft();
    await screen.findByText('Ready to play');
    await setOnline(false);

    await app.launch(path);
    await pressButton('Play');

    expect(screen.getByText('Playing')).toBeOnTheScreen();
    expect(screen.getByText('Saved on your phone')).toBeOnTheScreen();
  });

  it('asks for a connection when it is not stored', async () => {
    const app = await createListeningApp();
    await setOnline(false);

    await app.openDraft();

    expect(await screen.findByText('Not on your phone yet')).toBeOnTheScreen();
  });

  it('downloads when the connection returns', async () => {
    const app = await createListeningApp();
    await setOnline(false);
    await app.openDraft();

    await setOnline(true);
    await advanceTime();

    expect(await app.fileStore.listFiles('listening')).toHaveLength(27);
  });

  it('reports a failed synthesis', async () => {
    const app = await createListeningApp();
    app.api.stubFailure(TTS_ROUTE, 'provider_unavailable');
    await app.openDraft();

    await pressButton('Play');

    expect(screen.getByText("Couldn't play the audio")).toBeOnTheScreen();
  });

  it('plays on a retry after a failed synthesis', async () => {
    const app = await createListeningApp();
    app.api.stubFailure(TTS_ROUTE, 'provider_unavailable');
    await app.openDraft();
    await pressButton('Play');
    app.api.stubResponse(TTS_ROUTE, SPEECH_RESPONSE);

    await pressButton('Try again');

    expect(app.audioPlayer.playedUris).toEqual([getLineUri(0)]);
  });

  it('replaces a stored file that does not play', async () => {
    const app = await createListeningApp();
    await app.fileStore.writeBytes(getLinePath(0), new Uint8Array([9]));
    await app.openDraft();
    await pressButton('Play');

    await app.endLine('failed');

    expect([...(await app.fileStore.readBytes(getLinePath(0)))]).toEqual([1, 2, 3]);
  });

  it('stops when the answers are marked', async () => {
    const app = await createListeningApp();
    await app.openDraft();
    await pressButton('Play');

    await pressButton(/^Check answers/);
    await pressButton('Check anyway');

    expect(await screen.findByText('0 of 10 correct')).toBeOnTheScreen();
    expect(app.audioPlayer.isPlaying).toBe(false);
  });
});

describe('the script', () => {
  it('is hidden before marking', async () => {
    const app = await createListeningApp();
    await app.openDraft();

    await pressButton('Play');

    expect(screen.queryByText(/Ashwick Village Hall/)).toBeNull();
  });

  it('appears in the review', async () => {
    const app = await createListeningApp();
    await app.launch(await insertScoredSet(app.database, HALL_SET, {}));

    await selectOption('Script');

    expect(screen.getByText(/Ashwick Village Hall/)).toBeOnTheScreen();
  });

  it("replays only an answer's line", async () => {
    const app = await createListeningApp();
    await app.launch(await insertScoredSet(app.database, HALL_SET, {}));
    await pressButton('Review mistakes');

    await pressButton('Play this line');
    await app.endLine();

    expect(app.audioPlayer.playedUris).toEqual([getLineUri(3)]);
  });

  it('asks for a connection to replay a line that is not stored', async () => {
    const app = await createListeningApp();
    await app.launch(await insertScoredSet(app.database, HALL_SET, {}));
    await pressButton('Review mistakes');
    await setOnline(false);

    await pressButton('Play this line');

    expect(screen.getByText('Connect to download this line.')).toBeOnTheScreen();
  });
});
