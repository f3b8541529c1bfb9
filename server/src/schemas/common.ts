import { z } from 'zod';

export const recordIdSchema = z.uuid();

export const careerStageSchema = z
  .enum(['student', 'job_seeker', 'professional'])
  .meta({ id: 'CareerStage' });
export type CareerStage = z.infer<typeof careerStageSchema>;

export const experienceLevelSchema = z
  .enum(['entry', 'mid', 'senior', 'lead'])
  .meta({ id: 'ExperienceLevel' });
export type ExperienceLevel = z.infer<typeof experienceLevelSchema>;

export const interviewTypeSchema = z
  .enum(['hr', 'behavioral', 'technical', 'system_design'])
  .meta({ id: 'InterviewType' });
export type InterviewType = z.infer<typeof interviewTypeSchema>;

export const ieltsTrackSchema = z.enum(['academic', 'general']).meta({ id: 'IeltsTrack' });

const displayNameSchema = z.string().trim().min(1).max(50).meta({ id: 'DisplayName' });

export const targetRoleSchema = z.string().trim().min(2).max(80).meta({ id: 'TargetRole' });

export const jobDescriptionSchema = z.string().max(12_000).meta({ id: 'JobDescription' });

/** Schemas that the app's forms validate with. They are published even if no route uses them. */
export const COMMON_SCHEMAS = [
  careerStageSchema,
  experienceLevelSchema,
  interviewTypeSchema,
  ieltsTrackSchema,
  displayNameSchema,
  targetRoleSchema,
  jobDescriptionSchema,
];
