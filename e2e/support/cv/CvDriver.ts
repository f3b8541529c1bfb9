import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { extractPageTexts } from './printCv';
import type { AppDriver } from '../AppDriver';
import { expect } from '../fixtures';

/** The steps of the CV list and builder that several tests share. */
export class CvDriver {
  constructor(private readonly app: AppDriver) {}

  /** Ends on the Contact step. */
  async createCv(name = 'General') {
    await this.app.openTab('CVs');
    await this.app.pressButton('New CV');
    await this.app.getField('CV name').fill(name);
    await this.app.pressButton('Start writing');
    await this.app.getField('Full name').fill('Amara Okafor');
  }

  async returnToList() {
    await this.app.pressButton('Back');
    await expect(this.app.getText('Your CVs')).toBeVisible();
  }

  async goToStep(title: string) {
    await this.app.pressButton(/^All steps/);
    await this.app.pressButton(new RegExp(`^${title}, (Complete|Needs|Not done)`));
  }

  /** Starts and ends on the Experience step. The job runs from January 2020 to the present. */
  async addJob(title: string, company: string, bullets: string[] = []) {
    await this.app.pressButton('Add a job');
    await this.app.getField('Job title').fill(title);
    await this.app.getField('Company').fill(company);
    await this.app.pressButton(/^Start date/);
    await this.app.pressButton('2020');
    await this.app.pressButton('Jan');
    await this.app.pressButton(/^End date/);
    await this.app.pressButton('Present');
    for (const [index, text] of bullets.entries()) {
      if (index > 0) await this.app.pressButton('Add a point');
      await this.app.getField(`Point ${index + 1}`).fill(text);
    }
    await this.app.pressButton('Done');
  }

  getDragHandle(position: number): Locator {
    return this.app.getButton(new RegExp(`^Reorder .+, position ${position} `));
  }

  /** Drags with the pointer, and waits until the item has settled at `toPosition`. */
  async dragItem(fromPosition: number, toPosition: number) {
    const { mouse } = this.app.page;
    await this.getDragHandle(fromPosition).hover();
    const handle = await this.getDragHandle(fromPosition).elementHandle();
    const target = await this.getDragHandle(toPosition).boundingBox();

    await mouse.down();
    // The list stops taking pointer events once the item is lifted.
    await expect(this.getDragHandle(fromPosition)).toHaveCSS('pointer-events', 'none');
    await mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
    await mouse.up();
    await expect.poll(() => handle.getAttribute('aria-label')).toContain(`position ${toPosition} `);
  }

  async exportPdf() {
    await this.goToStep('Preview');
    const downloadPromise = this.app.page.waitForEvent('download');
    await this.app.pressButton('Export PDF');
    const download = await downloadPromise;
    const pageTexts = await extractPageTexts(await readFile(await download.path()));
    return { fileName: download.suggestedFilename(), text: pageTexts.join('\n') };
  }
}
