import { z } from 'zod/v3';

import type { CareerStage, ExperienceLevel } from '@/generated';
import {
  zCareerStage,
  zDisplayName,
  zExperienceLevel,
  zIeltsTrack,
  zTargetRole,
} from '@/generated/zod.gen';

import { buildTextRule } from '../buildTextRule';

export const targetRoleRule = buildTextRule(
  zTargetRole,
  `Enter a role of ${zTargetRole.minLength} to ${zTargetRole.maxLength} characters.`,
);

export const profileFormSchema = z.object({
  displayName: buildTextRule(
    zDisplayName,
    `Enter a name of up to ${zDisplayName.maxLength} characters.`,
  ),
  stage: zCareerStage,
  targetRole: targetRoleRule,
  level: zExperienceLevel,
  ieltsTrack: z.enum([...zIeltsTrack.options, 'none']),
});

export type ProfileFields = z.infer<typeof profileFormSchema>;

export type Profile = ProfileFields & { id: string; authUserId: string; createdAt: Date };

export const STAGE_LABELS: Record<CareerStage, string> = {
  student: 'Student',
  job_seeker: 'Job seeker',
  professional: 'Professional',
};

export const LEVEL_LABELS: Record<ExperienceLevel, string> = {
  entry: 'Entry',
  mid: 'Mid',
  senior: 'Senior',
  lead: 'Lead',
};

export const TRACK_LABELS: Record<Profile['ieltsTrack'], string> = {
  academic: 'Academic',
  general: 'General Training',
  none: 'Not taking IELTS',
};

export function formatCareerTarget({ targetRole, level }: ProfileFields): string {
  return `${targetRole} · ${LEVEL_LABELS[level]} level`;
}
