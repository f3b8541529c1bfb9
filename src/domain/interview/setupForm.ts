import { z } from 'zod/v3';

import {
  zAnswerMode,
  zCompanyName,
  zExperienceLevel,
  zInterviewType,
  zQuestionCount,
} from '@/generated/zod.gen';

import { type ProfileFields, targetRoleRule } from '../account/profile';
import { buildTextRule } from '../buildTextRule';
import type { InterviewSession } from './session';
import type { CvVersionSummary } from '../cv/cvVersion';
import { jobDescriptionRule } from '../jobDescriptionRule';

const MINUTES_PER_QUESTION = 2.4;
const DEFAULT_QUESTION_COUNT = 5;

export const setupFormSchema = z.object({
  type: zInterviewType,
  role: targetRoleRule,
  level: zExperienceLevel,
  questionCount: zQuestionCount,
  mode: zAnswerMode,
  company: buildTextRule(
    zCompanyName,
    `Enter a company name of up to ${zCompanyName.maxLength} characters.`,
  ),
  jobDescription: jobDescriptionRule,
  cvId: z.string().nullable(),
});

export type SetupFields = z.infer<typeof setupFormSchema>;

export type SetupParams = {
  type?: string;
  questionCount?: string;
  fromSessionId?: string;
  cvId?: string;
};

type SetupSources = {
  profile: ProfileFields;
  params: SetupParams;
  previousSession: InterviewSession | null;
  cvs: CvVersionSummary[];
};

/** A CV brings its role and job description, where it has them. */
export function applyCv(fields: SetupFields, cv: CvVersionSummary | null): SetupFields {
  return {
    ...fields,
    cvId: cv?.id ?? null,
    role: cv?.targetRole || fields.role,
    jobDescription: cv?.jobDescription || fields.jobDescription,
  };
}

/** Route parameters override an earlier session, which overrides the profile. */
export function buildSetupDefaults({
  profile,
  params,
  previousSession,
  cvs,
}: SetupSources): SetupFields {
  const findCv = (cvId?: string | null): CvVersionSummary | undefined =>
    cvs.find((cv) => cv.id === cvId);
  const fields: SetupFields = {
    type: zInterviewType.safeParse(params.type).data ?? previousSession?.type ?? 'behavioral',
    questionCount:
      zQuestionCount.safeParse(Number(params.questionCount)).data ??
      previousSession?.questionCount ??
      DEFAULT_QUESTION_COUNT,
    role: previousSession?.role ?? profile.targetRole,
    level: previousSession?.level ?? profile.level,
    mode: previousSession?.mode ?? 'voice',
    company: previousSession?.company ?? '',
    jobDescription: previousSession?.jobDescription ?? '',
    cvId: findCv(previousSession?.cvId)?.id ?? null,
  };
  const requestedCv = findCv(params.cvId);
  return requestedCv ? applyCv(fields, requestedCv) : fields;
}

export function estimateDurationMin(questionCount: number): number {
  return Math.round(questionCount * MINUTES_PER_QUESTION);
}

export function describeTailoring({ company, jobDescription, cvId }: SetupFields): string {
  const parts = [company.trim(), jobDescription.trim() && 'Advert added', cvId && 'CV added'];
  return parts.filter(Boolean).join(' · ') || 'Add the advert and your CV';
}
