/**
 * Whisper-type models drop fillers unless their prompt has some. The wording is unusual on
 * purpose, so that an echo of a sentence is never something that the candidate said.
 */
export const TRANSCRIPTION_PROMPT_SENTENCES = [
  'Um, so the, uh, harbour timetable was, like, er, reprinted.',
  'Hmm, and then, you know, uh, the orchard gate was, um, repainted.',
];
