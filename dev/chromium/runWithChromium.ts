import { type Browser, chromium } from '@playwright/test';
import { getLaunchOptions } from './launchOptions';
import { serveWebExport } from './serveWebExport';

export interface Preview {
  browser: Browser;
  url: string;
}

/** Serves the exported dev entry and keeps Chromium open while `task` runs. */
export async function runWithChromium<Result>(
  task: (preview: Preview) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const server = await serveWebExport();
    return await task({ browser, url: server.url }).finally(server.stop);
  } finally {
    await browser.close();
  }
}
