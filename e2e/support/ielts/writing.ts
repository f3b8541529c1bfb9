import type { AppDriver } from '../AppDriver';

/** Starts on any tab, and ends in the editor of a Task 2 essay. */
export async function startEssay(app: AppDriver, title = 'Working from home') {
  await app.openTab('IELTS');
  await app.pressButton(/^Writing, /);
  await app.selectOption('Task 2');
  await app.pressButton(new RegExp(`^${title}, (?!Writing Task)`));
}

export async function submitShortAnswer(app: AppDriver, text: string) {
  await app.getField('Your answer').fill(text);
  await app.pressButton('Submit');
  await app.pressButton('Submit anyway');
}
