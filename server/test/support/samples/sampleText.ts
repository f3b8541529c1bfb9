const SENTENCES = [
  'Our checkout service was timing out for about 4% of customers during the weekly peak.',
  'I traced the slow requests to a query that scanned the whole orders table.',
  'After talking to the support team, we agreed to fix the worst cases first.',
  'The change took two weeks, and response times fell from 900 to 120 milliseconds.',
  'Looking back, I would have added monitoring before changing anything.',
];

/** Returns `length` characters of prose. Each `variant` starts at another sentence. */
export function buildSampleText(length: number, variant = 0): string {
  let text = '';
  for (let index = variant; text.length < length; index += 1) {
    text += `${SENTENCES[index % SENTENCES.length]} `;
  }
  return text.slice(0, length);
}
