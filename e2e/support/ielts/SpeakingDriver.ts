import { expect } from '@playwright/test';

import type { AppDriver } from '../AppDriver';

/** A question, its answer and the closing silence all take real time. */
const SPOKEN_TURN_TIMEOUT_MS = 90_000;

export class SpeakingDriver {
  constructor(private readonly app: AppDriver) {}

  async openList() {
    await this.app.openTab('IELTS');
    await this.app.pressButton(/^Speaking/);
  }

  async openFirstTest() {
    await this.app.pressButton(/^A skill you taught yourself/);
    await expect(this.app.getButton('Start the test')).toBeVisible();
  }

  async waitForQuestion(partTitle: string, questionNumber: number) {
    await expect(this.app.getText(`${partTitle} · ${questionNumber} of`)).toBeVisible({
      timeout: SPOKEN_TURN_TIMEOUT_MS,
    });
  }

  async skipQuestions(partTitle: string, questionNumbers: number[]) {
    for (const questionNumber of questionNumbers) {
      await this.waitForQuestion(partTitle, questionNumber);
      await this.app.pressButton('Skip this question');
    }
  }

  async waitForTranscript(text: string | RegExp) {
    await expect(this.app.getText(text)).toBeVisible({ timeout: SPOKEN_TURN_TIMEOUT_MS });
  }
}
