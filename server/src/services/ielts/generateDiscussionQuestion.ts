import {
  DISCUSSION_QUESTION_PROMPT,
  type DiscussionQuestionInput,
  type DiscussionQuestionReply,
} from '../../prompts/ielts/speaking.js';
import type { LanguageModel } from '../../providers/languageModel.js';
import type { DiscussionQuestionRequest } from '../../schemas/ieltsSpeaking.js';

export function generateDiscussionQuestion(
  model: LanguageModel,
  { theme, referenceQuestion, answers }: DiscussionQuestionRequest,
  signal: AbortSignal,
): Promise<DiscussionQuestionReply> {
  const input: DiscussionQuestionInput = {
    theme,
    referenceQuestion,
    answers: answers.map(({ part, question, answerText }) => ({ part, question, answerText })),
  };
  return model.generateReply({ prompt: DISCUSSION_QUESTION_PROMPT, input, signal });
}
