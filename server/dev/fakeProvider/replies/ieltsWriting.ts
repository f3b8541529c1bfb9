import { buildAnnotations } from './ieltsAnnotations.js';
import type { WritingInput, WritingReply } from '../../../src/prompts/ielts/writing.js';

const TASK_STEPS: Record<WritingInput['taskType'], string> = {
  chart_report: 'Give the two main trends in an overview, then support each with figures.',
  letter: 'Give each bullet point its own paragraph, with one specific detail.',
  essay: 'Develop each main idea with a reason and one specific example.',
};

/** The bands are always 6, 6.5, 6.5 and 6, whose mean of 6.25 tests the rounding. */
export function buildWritingReply(input: WritingInput): WritingReply {
  const taskComment =
    input.wordCount < input.minWordCount
      ? `At ${input.wordCount} words, your answer is too short to develop its points fully.`
      : 'You cover the task, but some points need more support.';
  return {
    criteria: {
      task: { comment: taskComment, band: 6 },
      coherence: { comment: 'Your ideas follow a clear order, with simple linking.', band: 6.5 },
      vocabulary: { comment: 'Your words suit the topic, though some are general.', band: 6.5 },
      grammar: { comment: 'You mix simple and complex sentences, with some slips.', band: 6 },
    },
    annotations: buildAnnotations(input.responseText),
    feedback: [
      TASK_STEPS[input.taskType],
      'Keep two minutes to check that each verb agrees with its subject.',
      'Replace general words such as “good” and “thing” with precise ones.',
    ],
  };
}
