import { calculateOverallBand } from '../../domain/ielts/calculateOverallBand.js';
import { countCopiedWords, countWords } from '../../domain/ielts/countWords.js';
import { locateAnnotations } from '../../domain/ielts/locateAnnotations.js';
import {
  WRITING_PROMPT,
  type WritingInput,
  type WritingReply,
} from '../../prompts/ielts/writing.js';
import type { LanguageModel } from '../../providers/languageModel.js';
import type { Evaluation } from '../../schemas/ielts.js';
import type { WritingRequest } from '../../schemas/ieltsWriting.js';

const TASK_RULES = {
  task_1: { criterionName: 'Task Achievement', minWordCount: 150 },
  task_2: { criterionName: 'Task Response', minWordCount: 250 },
};

/** A response of this many words or fewer gets band 1 on every criterion, with no model call. */
const MAX_UNASSESSABLE_WORD_COUNT = 20;

function getTaskType({ taskKind, track }: WritingRequest): WritingInput['taskType'] {
  if (taskKind === 'task_2') return 'essay';
  return track === 'academic' ? 'chart_report' : 'letter';
}

function buildUnassessableReply({ minWordCount }: WritingInput): WritingReply {
  const criterion = {
    band: 1,
    comment: `An answer with ${MAX_UNASSESSABLE_WORD_COUNT} or fewer of your own words is too short to assess.`,
  };
  return {
    criteria: { task: criterion, coherence: criterion, vocabulary: criterion, grammar: criterion },
    annotations: [],
    feedback: [
      `Write at least ${minWordCount} words, in full sentences and paragraphs.`,
      'Use your own words. Words copied from the question are not counted.',
    ],
  };
}

export async function generateWritingEvaluation(
  model: LanguageModel,
  request: WritingRequest,
  signal: AbortSignal,
): Promise<Evaluation> {
  const { promptText, responseText, chart } = request;
  const { criterionName, minWordCount } = TASK_RULES[request.taskKind];
  const copiedWordCount = countCopiedWords(responseText, promptText);
  const wordCount = countWords(responseText) - copiedWordCount;
  const taskType = getTaskType(request);
  const input = { taskType, promptText, chart, responseText, wordCount, minWordCount };

  const reply =
    wordCount <= MAX_UNASSESSABLE_WORD_COUNT
      ? buildUnassessableReply(input)
      : await model.generateReply({ prompt: WRITING_PROMPT, input, signal });

  const criteria = [
    { name: criterionName, ...reply.criteria.task },
    { name: 'Coherence and Cohesion', ...reply.criteria.coherence },
    { name: 'Lexical Resource', ...reply.criteria.vocabulary },
    { name: 'Grammatical Range and Accuracy', ...reply.criteria.grammar },
  ];
  return {
    criteria,
    overallBand: calculateOverallBand(criteria.map(({ band }) => band)),
    annotations: locateAnnotations(responseText, reply.annotations),
    feedback: reply.feedback,
    copiedWordCount,
  };
}
