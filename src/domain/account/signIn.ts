import { z } from 'zod/v3';

import { zEmailAddress } from '@/generated/zod.gen';

import { buildTextRule } from '../buildTextRule';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SEC = 30;

export const emailFormSchema = z.object({
  email: buildTextRule(zEmailAddress, 'Enter an address like name@example.com.').transform(
    (email) => email.toLowerCase(),
  ),
});

/** Accepts typed digits, and pasted text such as "123 456" or a whole line of the email. */
export function extractSignInCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const codeText = normalizedText.match(/\b\d{3}[ -]?\d{3}\b/)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
