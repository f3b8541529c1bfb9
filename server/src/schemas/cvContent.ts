import { z } from 'zod';

// These schemas accept incomplete entries, because the builder saves every edit. The rules for
// a complete CV belong to the app.

const itemIdSchema = z.string().min(1).max(64);
const shortTextSchema = z.string().max(300).meta({ id: 'CvShortText' });
const longTextSchema = z.string().max(3000).meta({ id: 'CvLongText' });

const dateSchema = z
  .string()
  .regex(/^(\d{4}(-(0[1-9]|1[0-2]))?|present)?$/)
  .meta({ id: 'CvDate', description: '`YYYY-MM`, `YYYY`, `present`, or empty when unset.' });

export const cvSectionKindSchema = z
  .enum([
    'contact',
    'summary',
    'experience',
    'education',
    'skills',
    'projects',
    'certifications',
    'languages',
  ])
  .meta({ id: 'CvSectionKind' });
export type CvSectionKind = z.infer<typeof cvSectionKindSchema>;

export const cvTextItemSchema = z
  .object({ id: itemIdSchema, text: longTextSchema })
  .meta({ id: 'CvTextItem' });
export type CvTextItem = z.infer<typeof cvTextItemSchema>;

const datedEntrySchema = z.object({
  id: itemIdSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  bullets: z.array(cvTextItemSchema).max(100),
});

const cvContactSchema = z
  .object({
    name: shortTextSchema,
    headline: shortTextSchema,
    email: shortTextSchema,
    phone: shortTextSchema,
    location: shortTextSchema,
    links: z.array(cvTextItemSchema).max(20),
  })
  .meta({ id: 'CvContact' });

export const cvExperienceSchema = datedEntrySchema
  .extend({ title: shortTextSchema, company: shortTextSchema, location: shortTextSchema })
  .meta({ id: 'CvExperience' });

export const cvEducationSchema = datedEntrySchema
  .extend({
    qualification: shortTextSchema,
    institution: shortTextSchema,
    location: shortTextSchema,
  })
  .meta({ id: 'CvEducation' });

export const cvProjectSchema = datedEntrySchema
  .extend({ name: shortTextSchema, url: shortTextSchema })
  .meta({ id: 'CvProject' });

export const cvCertificationSchema = z
  .object({ id: itemIdSchema, name: shortTextSchema, issuer: shortTextSchema, date: dateSchema })
  .meta({ id: 'CvCertification' });

export const cvLanguageSchema = z
  .object({ id: itemIdSchema, name: shortTextSchema, proficiency: shortTextSchema })
  .meta({ id: 'CvLanguage' });

export const cvContentSchema = z
  .object({
    contact: cvContactSchema,
    summary: longTextSchema,
    experience: z.array(cvExperienceSchema).max(100),
    education: z.array(cvEducationSchema).max(100),
    skills: z.array(cvTextItemSchema).max(300),
    projects: z.array(cvProjectSchema).max(100),
    certifications: z.array(cvCertificationSchema).max(100),
    languages: z.array(cvLanguageSchema).max(100),
  })
  .meta({ id: 'CvContent' });
export type CvContent = z.infer<typeof cvContentSchema>;
