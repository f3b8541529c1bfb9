import type { Preference } from '../preference';
import type { TurnDetectionMode } from './spokenAnswer';

export const TURN_DETECTION_PREFERENCE: Preference<TurnDetectionMode> = {
  key: 'turn_detection_mode',
  defaultValue: 'automatic',
};
