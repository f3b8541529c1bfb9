export function buildSignInEmail(
  code: string,
  lifetimeMinutes: number,
): { subject: string; text: string; html: string } {
  const introduction = 'Enter this code in Aplomb to sign in:';
  const notice = `It works once and expires in ${lifetimeMinutes} minutes. If you didn't ask for it, you can ignore this email.`;

  return {
    subject: `${code} is your Aplomb code`,
    text: `${introduction}\n\n${code}\n\n${notice}\n`,
    html: `<div style="font-family: sans-serif; font-size: 16px; line-height: 24px; max-width: 420px">
  <p>${introduction}</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
  <p>${notice}</p>
</div>`,
  };
}
