import { z } from 'zod';

export const quotaKindSchema = z
  .enum(['interviews', 'ieltsEvaluations', 'cvAnalyses'])
  .meta({ id: 'QuotaKind' });
export type QuotaKind = z.infer<typeof quotaKindSchema>;

const quotaCountsSchema = z.object({
  interviews: z.int(),
  ieltsEvaluations: z.int(),
  cvAnalyses: z.int(),
});

const quotaLimitsSchema = quotaCountsSchema.meta({ id: 'QuotaLimits' });
export type QuotaLimits = z.infer<typeof quotaLimitsSchema>;

const quotaSchema = quotaCountsSchema
  .extend({ period: z.string(), renewsAt: z.iso.datetime() })
  .meta({ id: 'Quota', description: 'Units used in the UTC calendar month `period` (YYYY-MM).' });

export const entitlementSchema = z
  .object({
    active: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const userSchema = z
  .object({ id: z.uuid(), email: z.string().nullable() })
  .meta({ id: 'User' });

export const accountSchema = z
  .object({ user: userSchema, entitlement: entitlementSchema, quota: quotaSchema })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const flagsSchema = z.object({ quotaLimits: quotaLimitsSchema }).meta({ id: 'Flags' });
