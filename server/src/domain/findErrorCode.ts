import { z } from 'zod';

const errorFieldsSchema = z.object({
  code: z
    .string()
    .regex(/^[A-Z0-9_]+$/)
    .optional()
    .catch(undefined),
  cause: z.unknown().optional(),
  /** Sequelize's name for the cause. */
  parent: z.unknown().optional(),
});

/** Returns a code such as ECONNRESET or 57P01 from `error` or its causes. It is safe to log. */
export function findErrorCode(error: unknown): string | undefined {
  const fields = errorFieldsSchema.safeParse(error).data;
  return fields && (fields.code ?? findErrorCode(fields.cause ?? fields.parent));
}
