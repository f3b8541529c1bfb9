import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { DevServer } from './DevServer';

/** Uses the app as a user does. Screens lower in the stack stay in the DOM, hence `visible`. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly server: DevServer,
  ) {}

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', { name }).last().click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Starts on the Welcome screen. */
  async signIn(email: string) {
    await this.server.clearSignInLimits(email);
    await this.pressButton('Continue with email');
    await this.getField('Email').fill(email);
    await this.pressButton('Send my code');
    await expect(this.getField('Six-digit code')).toBeVisible();
    await this.getField('Six-digit code').fill(await this.server.getSignInCode(email));
  }

  async completeOnboarding({
    displayName = 'Amara',
    stage = 'Professional',
    targetRole = 'Product Manager',
    level = 'Mid',
    ieltsTrack = 'Academic',
  } = {}) {
    await this.getField('Name').fill(displayName);
    await this.pressButton('Continue');
    await this.selectOption(stage);
    await this.pressButton('Continue');
    await this.getField('Target role').fill(targetRole);
    await this.pressButton('Continue');
    await this.selectOption(level);
    await this.pressButton('Continue');
    await this.selectOption(ieltsTrack);
    await this.pressButton('Finish');
    await expect(this.getText(`Hello, ${displayName}`)).toBeVisible();
  }

  /** Creates an account through the screens and ends on Home. */
  async signUp(profile = {}) {
    const email = `amara.${randomUUID().slice(0, 8)}@example.com`;
    await this.page.goto('/');
    await this.signIn(email);
    await this.completeOnboarding(profile);
    return { email, token: await this.getToken() };
  }

  /** Ends on Home, with three months of sample history. */
  async signInAsDemoUser() {
    await this.page.goto('/');
    await this.signIn(`demo+${randomUUID().slice(0, 8)}@example.com`);
    await expect(this.getText('Hello, Amara')).toBeVisible();
  }

  async signOut() {
    await this.pressButton('Settings');
    await this.pressButton(/^Sign out/);
    await this.pressButton('Yes, sign out');
  }

  async deleteAccount() {
    await this.pressButton('Settings');
    await this.pressButton(/^Delete account/);
    await this.pressButton('Delete everything');
    await expect(this.getText('have been deleted')).toBeVisible();
  }

  getToken(): Promise<string> {
    return this.page.evaluate(() => JSON.parse(localStorage['aplomb.dev.credentials']).token);
  }

  async setDevSetting(name: string, value: string) {
    await this.page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [`aplomb.dev.${name}`, value],
    );
  }

  /** Breaks every later statement. The preview sends each one to SQLite's worker as a message. */
  async stubDatabase(outcome: 'failure' | 'pending') {
    await this.page.evaluate((shouldFail) => {
      Worker.prototype.postMessage = () => {
        if (shouldFail) throw new Error('The disk is full');
      };
    }, outcome === 'failure');
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
    // netinfo listens to the Network Information API, which emulation does not always notify.
    await this.page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
  }
}
