import type { ReplyBuilders } from './replyBuilder.js';
import {
  CV_OPTIMISE_PROMPT,
  CV_SUGGEST_PROMPT,
  type CvEditInput,
  type CvEditReply,
  MAX_CHANGE_COUNT,
} from '../../../src/prompts/cvBuilder.js';

const CHANGE = { facts: [], reason: 'It leads with what you did and shows the result.' };

function rewriteField(
  { section, text }: CvEditInput['fields'][number],
  input: CvEditInput,
): string {
  const answerText = input.answers.map(({ answer }) => answer).join(' ');
  if (section === 'contact') return `${input.targetRole} focused on [your specialism]`;
  if (section === 'summary')
    return `${text || answerText} Ready to bring this to a ${input.targetRole} role.`;
  if (section === 'skills' || /\d|\[/.test(text)) return text;

  const action = text.replace(/^Responsible for/, 'Owned').replace(/\.$/, '');
  return `${action}, improving [what changed] by [your figure].`;
}

function buildEditReply(input: CvEditInput): CvEditReply {
  const answers = input.answers.map(({ answer }) => answer);
  const [title = '', ...otherAnswers] = answers;
  const skills = answers.flatMap((answer) => answer.split(','));
  const [firstIndex = 0, ...otherIndexes] = input.orderItems.map(({ itemIndex }) => itemIndex);

  return {
    jobKeywords: [],
    rewrites: input.fields.slice(0, MAX_CHANGE_COUNT).map((field) => ({
      ...CHANGE,
      fieldIndex: field.fieldIndex,
      text: rewriteField(field, input),
    })),
    additions: input.lists
      .filter((list) => list.section === 'skills')
      .flatMap(({ listIndex }) => skills.map((text) => ({ ...CHANGE, listIndex, text }))),
    entries: input.entrySections
      .slice(0, 1)
      .map((section) => ({ ...CHANGE, section, title, subtitle: '', bullets: otherAnswers })),
    order: {
      itemIndexes: [firstIndex, ...otherIndexes.slice(0, 2).reverse()],
      reason: 'It puts what this role needs most near the top.',
    },
  };
}

export const CV_BUILDER_REPLY_BUILDERS: ReplyBuilders = {
  [CV_SUGGEST_PROMPT.name]: buildEditReply,
  [CV_OPTIMISE_PROMPT.name]: buildEditReply,
};
