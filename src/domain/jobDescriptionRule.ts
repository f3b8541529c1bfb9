import { zJobDescription } from '@/generated/zod.gen';

import { buildTextRule } from './buildTextRule';

export const jobDescriptionRule = buildTextRule(
  zJobDescription,
  `Use up to ${zJobDescription.maxLength?.toLocaleString('en-GB')} characters. Keep the duties and requirements.`,
);
