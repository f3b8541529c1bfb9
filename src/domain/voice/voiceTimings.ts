export const DEFAULT_VOICE_TIMINGS = {
  /** Audio kept before a segment's first word and after its last. */
  preRollMs: 600,
  postRollMs: 200,
  /** The noise floor is unreliable this early, so a segment includes the stream from its start. */
  calibrationMs: 1500,
  /** A segment with this much speech ends at `segmentPauseMs`, otherwise at `shortSegmentPauseMs`. */
  minSegmentSpeechMs: 2000,
  segmentPauseMs: 400,
  shortSegmentPauseMs: 700,
  /** A segment this long is cut at the quietest frame of the last `forcedCutWindowMs`. */
  maxSegmentMs: 10_000,
  forcedCutWindowMs: 3000,
  /** Sound that lasts this long without a pause is reported as noise. */
  continuousNoiseMs: 20_000,

  completeAnswerSilenceMs: 2000,
  incompleteAnswerSilenceMs: 6000,
  countdownMs: 3000,
  noSpeechTimeoutMs: 10_000,

  minAnswerMs: 5000,
  maxAnswerMs: 180_000,
  maxAnswerWarningMs: 15_000,

  /** A request times out after this plus twice the duration of its audio. */
  transcriptionTimeoutMs: 10_000,
  transcriptionRetryDelayMs: 1000,
  /** Queued segments are merged into requests of up to this duration. */
  maxUploadMs: 20_000,

  synthesisTimeoutMs: 5000,
};

export type VoiceTimings = typeof DEFAULT_VOICE_TIMINGS;
