import { ScriptPlayer } from '@/services/ielts/ScriptPlayer';
import { createFakeVoiceServices } from '@test/support/voice/fakeVoiceServices';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startPlayer(lineIndex = 0) {
  const { audioPlayer } = createFakeVoiceServices();
  const player = new ScriptPlayer(
    {
      audioPlayer,
      lineCount: 2,
      loadLineUri: async (index) => `line-${index}`,
      onPlaybackFailure: jest.fn(),
    },
    lineIndex,
  );
  player.play();
  await flushPromises();
  return { player, audioPlayer };
}

beforeEach(() => jest.useFakeTimers());

describe('ScriptPlayer', () => {
  it('ends after the last line', async () => {
    const { player, audioPlayer } = await startPlayer(1);

    audioPlayer.endPlayback();
    await flushPromises();

    expect(player.store.getState().status).toBe('ended');
  });

  it('starts from the first line after ending', async () => {
    const { player, audioPlayer } = await startPlayer(1);
    audioPlayer.endPlayback();
    await flushPromises();

    player.play();
    await flushPromises();

    expect(audioPlayer.playedUris).toEqual(['line-1', 'line-0']);
  });

  it('resumes within a line after a pause', async () => {
    const { player, audioPlayer } = await startPlayer();
    audioPlayer.playbackOptions.onProgress({ positionMs: 1500, durationMs: 4000 });
    player.pause();

    player.play();
    await flushPromises();

    expect(audioPlayer.playbackOptions.startPositionMs).toBe(1500);
  });

  it('pauses when playback is interrupted', async () => {
    const { player, audioPlayer } = await startPlayer();

    audioPlayer.endPlayback('interrupted');
    await flushPromises();

    expect(player.store.getState()).toMatchObject({ status: 'paused', lineIndex: 0 });
  });

  it('keeps playing after going back a line', async () => {
    const { player, audioPlayer } = await startPlayer(1);

    player.playPreviousLine();
    await flushPromises();

    expect(audioPlayer.playedUris).toEqual(['line-1', 'line-0']);
    expect(player.store.getState().status).toBe('playing');
  });
});
