import type { Translations } from '@/locales/en';
import { expect, type Locator, type Page } from '@playwright/test';

type TabName = 'invitations' | 'upcoming' | 'past' | 'absences' | 'profile';

/** Operates the app in a Chromium page by roles and visible text, in the language of `texts`. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly texts: Translations,
  ) {}

  /** Selects the last match, because sheets and footers come last in the document. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getTab(tab: TabName): Locator {
    return this.page.getByRole('tab', { name: this.texts.tabs[tab] });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** A virtualized list renders a row only once it is scrolled near the viewport. */
  async scrollToButton(name: string): Promise<void> {
    await this.page.mouse.move(160, 300);
    await expect(async () => {
      await this.page.mouse.wheel(0, 150);
      await expect(this.getButton(name)).toBeInViewport({ ratio: 0.9, timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).waitFor();
  }

  async typeText(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).fill(text);
  }

  async openTab(tab: TabName): Promise<void> {
    await this.getTab(tab).click();
  }

  async openJob(tab: TabName, title: string): Promise<void> {
    await this.openTab(tab);
    await this.page.getByRole('button', { name: title }).first().click();
  }

  async goBack(): Promise<void> {
    await this.page.getByLabel(/back$/).filter({ visible: true }).click();
  }

  /** `value` is `HH:mm` or `YYYY-MM-DD`. */
  async pickValue(fieldName: string, value: string): Promise<void> {
    await this.pressButton(`${fieldName}: `);
    await this.typeText(/^(HH:MM|YYYY-MM-DD)$/, value);
    await this.pressButton(this.texts.common.done);
  }

  async enterCompanyCode(code: string): Promise<void> {
    await this.typeText(this.texts.signIn.companyCode, code);
    await this.pressButton(this.texts.signIn.continue);
  }

  async enterCredentials(email: string, password: string): Promise<void> {
    await this.typeText(this.texts.signIn.email, email);
    await this.typeText(this.texts.signIn.password, password);
    await this.pressButton(this.texts.signIn.submit);
  }

  /** Resolves once the jobs have loaded. */
  async signIn(code: string, email: string, password: string): Promise<void> {
    await this.enterCompanyCode(code);
    await this.enterCredentials(email, password);
    await this.getTab('profile').waitFor();
    await this.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  }

  /** Draws a row of shrinking loops across the pad. */
  async drawSignature(): Promise<void> {
    const pad = this.page.getByLabel(this.texts.signature.pad);
    await pad.hover({ position: { x: 40, y: 120 } });
    const { x, y } = (await pad.boundingBox()) ?? { x: 0, y: 0 };
    await this.page.mouse.down();
    for (let angle = 0.5; angle < 30; angle += 0.5) {
      const radius = 40 - angle;
      await this.page.mouse.move(
        x + 40 + angle * 7 + (Math.sin(angle) * radius) / 2,
        y + 80 + angle + Math.cos(angle) * radius,
      );
    }
    await this.page.mouse.up();
  }
}
