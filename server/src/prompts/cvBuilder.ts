import { z } from 'zod';

import type { Prompt } from './prompt.js';
import { ENTRY_SECTIONS, type EntrySection } from '../domain/cv/createEntry.js';
import type { CareerStage } from '../schemas/common.js';
import type { CvSectionKind } from '../schemas/cvContent.js';

export const MAX_CHANGE_COUNT = 12;

export type CvEditInput = {
  targetRole: string;
  jobDescription: string;
  careerStage: CareerStage | null;
  cvText: string;
  answers: { question: string; answer: string }[];
  fields: { fieldIndex: number; section: CvSectionKind; heading: string; text: string }[];
  lists: { listIndex: number; section: CvSectionKind; heading: string }[];
  entrySections: EntrySection[];
  orderItems: { itemIndex: number; text: string }[];
};

const changeSchema = z.object({ facts: z.array(z.string()), reason: z.string() });

const replySchema = z.object({
  jobKeywords: z.array(z.string()),
  rewrites: z.array(z.object({ fieldIndex: z.number(), text: z.string(), ...changeSchema.shape })),
  additions: z.array(z.object({ listIndex: z.number(), text: z.string(), ...changeSchema.shape })),
  entries: z.array(
    z.object({
      section: z.enum(ENTRY_SECTIONS),
      title: z.string(),
      subtitle: z.string(),
      bullets: z.array(z.string()),
      ...changeSchema.shape,
    }),
  ),
  order: z.object({ itemIndexes: z.array(z.number()), reason: z.string() }).nullable(),
});
export type CvEditReply = z.infer<typeof replySchema>;

const SHARED_INSTRUCTIONS = `Input:
- targetRole, jobDescription (may be empty) and careerStage: what the CV is for. They say nothing about what the candidate has done.
- cvText and answers: the only sources of facts about the candidate.
- fields: the texts you may rewrite. A field in section "contact" is the headline under the name.
- lists: where you may add one bullet or one skill per addition.
- entrySections: the sections in which you may create an entry from the answers.
- orderItems: the sections or skills you may reorder.

Facts:
- Never add a number, employer, qualification, tool, skill or result that the candidate did not give, and never move a fact from one entry to another.
- Where a missing detail would make a line stronger, write a short lower-case placeholder in square brackets, such as [your figure] or [what changed]. Use at most two in a line.
- Do not inflate the candidate's part: "helped with" does not become "led".
- Keep every fact that the original line has.

Style:
- Write in the language and spelling of the CV, or in British English when it is empty. Use plain text and sentence case, with capitals only for names. No "I", no clichés.
- A headline is at most ten words: the role, then a specialism.
- A summary is two or three sentences: who the candidate is, their best evidence, and what they offer this role.
- A bullet is one sentence of at most 25 words. It starts with an action verb and says what changed.
- A skill is one to three words, taken from what the candidate wrote.
- For a student or someone without jobs, treat coursework, projects, volunteering and societies as experience, and put education first.

Reply:
- jobKeywords: up to 20 skills, tools and qualifications that the job description or the role asks for.
- rewrites: fieldIndex and the complete new text. Omit a field that is already good.
- additions: listIndex and the new bullet or skill.
- entries: section, title (job title, qualification, project, certificate or language), subtitle (employer, institution, issuer or level; empty when not given) and up to four bullets.
- order: every itemIndex once, in the best order, or null when the present order is right or orderItems is empty.
- facts: each employer, qualification, tool and skill that your text mentions, spelled as in your text.
- reason: one short sentence to the candidate, in simple English, that says why the change helps.
Return at most ${MAX_CHANGE_COUNT} changes, the most valuable first. Empty arrays are valid.`;

const MAX_OUTPUT_TOKENS = 4000;

export const CV_SUGGEST_PROMPT: Prompt<CvEditReply> = {
  name: 'cv_suggest',
  instructions: `You are a CV writer who helps a candidate write one part of their CV. Write empty fields, turn their answers into entries or skills, strengthen vague lines, and add a bullet to an entry that has fewer than two. Add skills that the CV demonstrates but does not list.\n\n${SHARED_INSTRUCTIONS}`,
  replySchema,
  maxOutputTokens: MAX_OUTPUT_TOKENS,
};

export const CV_OPTIMISE_PROMPT: Prompt<CvEditReply> = {
  name: 'cv_optimise',
  instructions: `You are a CV writer who tailors an existing CV to one role. Rewrite lines so that the evidence most relevant to the role comes first, and use the job description's term wherever the candidate describes the same thing in other words. Put the most relevant items first. Add nothing that the candidate lacks, however much the role wants it.\n\n${SHARED_INSTRUCTIONS}`,
  replySchema,
  maxOutputTokens: MAX_OUTPUT_TOKENS,
};
