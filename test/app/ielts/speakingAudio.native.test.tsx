import { createPhoneVoiceServices } from '@/services/voice/phoneVoiceServices';
import { createSpeakingApp } from '@test/support/ielts/speakingApp';
import { advanceTime, pressButton } from '@test/support/testApp';
import { createSpeech } from '@test/support/voice/audioSignals';
import { audioCallLog, streams } from '@test/support/voice/mockExpoAudio';

jest.mock('expo-audio', () => jest.requireActual('@test/support/voice/mockExpoAudio'));

describe('a speaking test on the phone audio services', () => {
  it('stops the examiner before recording, and restores playback for the next question', async () => {
    const app = await createSpeakingApp(1, createPhoneVoiceServices());
    await app.startTest();

    await pressButton('Start answering');
    await app.runAction(() => streams[0].emitSamples(createSpeech(6000)));
    await pressButton('Finish answer');
    await advanceTime();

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
});
