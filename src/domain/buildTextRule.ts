import { z } from 'zod/v3';

/** Trims the input, then applies the server's `schema` with one message for users. */
export function buildTextRule(schema: z.ZodType, message: string): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => schema.safeParse(text).success, message);
}
