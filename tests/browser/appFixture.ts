import { test as baseTest } from '@playwright/test';
import { AppDriver } from '@/dev/chromium/AppDriver';
import { en } from '@/locales/en';

export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, provideFixture) {
    await page.goto(process.env.APP_URL!);
    await provideFixture(new AppDriver(page, en));
  },
});
