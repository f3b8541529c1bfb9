import { z } from 'zod';

import type { Prompt } from './prompt.js';
import type { WeakStatement } from '../domain/cv/analysis/statements.js';

export type CvKeywordsInput = { targetRole: string; jobDescription: string };

const keywordsReplySchema = z.object({
  keywords: z.array(z.object({ term: z.string(), synonyms: z.array(z.string()) })),
});
export type CvKeywordsReply = z.infer<typeof keywordsReplySchema>;

/** Never receives the CV, so the list holds nothing from it and serves later versions too. */
export const CV_KEYWORDS_PROMPT: Prompt<CvKeywordsReply> = {
  name: 'cv_keywords',
  replySchema: keywordsReplySchema,
  maxOutputTokens: 1500,
  instructions: `You are a recruiter who screens CVs for the role in "targetRole". List the keywords that you would search for.

If "jobDescription" is not empty, take every keyword from it, in its own wording, and prefer its requirements to its description of the employer. Otherwise use what most adverts for this role ask for, in this role's own field: clinical skills for a nurse, teaching practice for a teacher.

Choose skills, tools, methods, licences and subject knowledge. Leave out personality traits, benefits, places, employer names and the job title.

Reply with:
- "keywords": 12 to 16 items, the most important first. Each has:
  - "term": one to three words, capitalised as a CV would write them. One idea per term: never "X and Y" or "X or Y".
  - "synonyms": up to 5 other ways that a CV writes the same thing: its abbreviation or full form, and other forms of the word ("mentored" for "Mentoring"). Never a related but different skill.`,
};

export type CvRewritesInput = {
  targetRole: string;
  statements: WeakStatement[];
};

const rewritesReplySchema = z.object({
  rewrites: z.array(
    z.object({ bulletId: z.string(), text: z.string(), facts: z.array(z.string()) }),
  ),
});
export type CvRewritesReply = z.infer<typeof rewritesReplySchema>;

export const CV_REWRITES_PROMPT: Prompt<CvRewritesReply> = {
  name: 'cv_rewrites',
  replySchema: rewritesReplySchema,
  maxOutputTokens: 2000,
  instructions: `You are a CV editor. Rewrite each bullet point in "statements" for a candidate who wants the role in "targetRole". "entryTitle" is the job or project that the bullet describes, and "weakness" is what to fix:
- weak_opener: start with a verb that says what the candidate did, without claiming a bigger part than they had.
- vague_claim: replace the general phrase with the specific thing.
- no_result: add what changed because of the work.
- too_long: keep the main action and its result.

Use only facts in that statement's "original". Never add a number, employer, tool, skill, qualification or outcome. Where the bullet needs a fact that only the candidate knows, write a short placeholder in square brackets, such as [your figure] or [what changed]. Keep the original's language and spelling. Write one sentence of at most 30 words, with no "I".

Reply with:
- "rewrites": one item per statement. Each has:
  - "bulletId": copied from the statement.
  - "text": the rewritten bullet.
  - "facts": every employer, tool, skill and qualification that "text" names, exactly as written there.`,
};
