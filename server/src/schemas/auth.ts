import { z } from 'zod';

import { userSchema } from './account.js';

export const emailAddressSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email())
  .meta({ id: 'EmailAddress', format: 'email' });

const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/)
  .meta({ id: 'SignInCode' });

export const emailStartRequestSchema = z
  .object({ email: emailAddressSchema })
  .meta({ id: 'EmailStartRequest' });

export const emailVerifyRequestSchema = z
  .object({ email: emailAddressSchema, code: signInCodeSchema })
  .meta({ id: 'EmailVerifyRequest' });
export type EmailVerifyRequest = z.infer<typeof emailVerifyRequestSchema>;

export const oauthProviderSchema = z.enum(['google', 'apple']).meta({ id: 'OAuthProvider' });
export type OAuthProvider = z.infer<typeof oauthProviderSchema>;

export const oauthRequestSchema = z
  .object({
    provider: oauthProviderSchema,
    idToken: z.string().min(1).max(8192),
    nonce: z.string().min(1).max(256).describe('The raw nonce. Apple is given its SHA-256 in hex.'),
    authorizationCode: z.string().min(1).max(1024).optional().describe('Apple only.'),
  })
  .meta({ id: 'OAuthRequest' });
export type OAuthRequest = z.infer<typeof oauthRequestSchema>;

export const authSessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'AuthSession' });
export type AuthSession = z.infer<typeof authSessionSchema>;
