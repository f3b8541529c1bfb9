import { createVoiceServices, type VoiceServices } from '@/services/voice/createVoiceServices';

import { browserAudioInput } from './browserAudioInput';
import { browserAudioOutput } from './browserAudioOutput';

export function createBrowserVoiceServices(): VoiceServices {
  return createVoiceServices(browserAudioInput, browserAudioOutput);
}
