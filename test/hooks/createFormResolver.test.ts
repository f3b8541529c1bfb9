import { z } from 'zod/v3';

import { createFormResolver } from '@/hooks/createFormResolver';

const nameRule = z.string().trim().min(2, 'Too short').regex(/^\D+$/, 'No digits');
const resolver = createFormResolver(z.object({ name: nameRule, aliases: z.array(nameRule) }));

function resolveForm(values) {
  return resolver(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

describe('createFormResolver', () => {
  it('returns the parsed values of a valid form', async () => {
    const result = await resolveForm({ name: ' Amara ', aliases: [] });

    expect(result).toEqual({ values: { name: 'Amara', aliases: [] }, errors: {} });
  });

  it('reports the first issue of a field', async () => {
    const { errors } = await resolveForm({ name: '1', aliases: [] });

    expect(errors).toEqual({ name: { type: 'too_small', message: 'Too short' } });
  });

  it('reports an array item at its index', async () => {
    const { errors } = await resolveForm({ name: 'Amara', aliases: ['Ama', 'A1'] });

    expect(errors.aliases).toEqual([undefined, { type: 'invalid_string', message: 'No digits' }]);
  });
});
