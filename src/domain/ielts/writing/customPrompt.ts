import { z } from 'zod/v3';

import { buildTextRule } from '@/domain/buildTextRule';
import type { IeltsTrack } from '@/generated';
import { zWritingPromptText } from '@/generated/zod.gen';

import type { NewAttempt } from '../attempt';
import { buildWritingAttempt, type WritingProgress } from './writingAttempt';

const MAX_TITLE_WORD_COUNT = 6;
const MAX_TITLE_LENGTH = 48;

/** The standard lines that practice books print above every question. */
const PREAMBLE_PATTERN =
  /^(?:(?:(?:writing )?task 2|you should spend about 40 minutes on this task|write about the following topic)[.:]?\s+)+/i;

/** A line break inside a sentence, as in text copied from a PDF. */
const HARD_WRAP_PATTERN = /([^\s.?!:]) *\r?\n(?=\p{L})/gu;

export const customPromptFormSchema = z.object({
  promptText: buildTextRule(
    zWritingPromptText,
    `Enter a question of up to ${zWritingPromptText.maxLength?.toLocaleString('en-GB')} characters.`,
  ),
});

function buildTitle(promptText: string): string {
  const words = promptText.split(/\s+/);
  const characters = [...words.slice(0, MAX_TITLE_WORD_COUNT).join(' ')];
  const prefix = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return prefix === words.join(' ') ? prefix : `${prefix}…`;
}

/** A Task 2 on the learner's own question. `inputText` is trimmed and not empty. */
export function buildCustomAttempt(
  track: IeltsTrack,
  inputText: string,
): NewAttempt<WritingProgress> {
  const promptText = inputText.replace(PREAMBLE_PATTERN, '').replace(HARD_WRAP_PATTERN, '$1 ');
  return buildWritingAttempt(track, 'task_2', {
    id: null,
    title: buildTitle(promptText),
    promptText,
  });
}
