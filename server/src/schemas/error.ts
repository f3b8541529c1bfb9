import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'payload_too_large',
    'not_found',
    'unauthorized',
    'invalid_sign_in_code',
    'invalid_identity_token',
    'quota_exceeded',
    'rate_limited',
    'feedback_limit_reached',
    'email_unavailable',
    'provider_timeout',
    'provider_unavailable',
    'provider_refused',
    'provider_invalid_response',
    'cv_too_large',
    'cv_too_many_pages',
    'cv_too_complex',
    'cv_not_pdf',
    'cv_empty',
    'cv_damaged',
    'cv_password_protected',
    'cv_no_text',
    'service_unavailable',
    'internal_error',
  ])
  .meta({ id: 'ErrorCode' });
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      retryAfterSec: z.int().optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
