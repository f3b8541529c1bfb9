import { createVoiceServices, type VoiceServices } from './createVoiceServices';
import { expoAudioInput } from './expoAudioInput';
import { expoAudioOutput } from './expoAudioOutput';

export function createPhoneVoiceServices(): VoiceServices {
  return createVoiceServices(expoAudioInput, expoAudioOutput);
}
