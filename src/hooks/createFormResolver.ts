import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Validates a form with `schema`, and reports each field's first issue.
 * Under Metro, @hookform/resolvers would bundle a second copy of react-hook-form.
 */
export function createFormResolver<Values extends FieldValues>(
  schema: z.ZodType<Values>,
): Resolver<Values> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Values> = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.');
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
