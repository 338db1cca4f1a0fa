// Renders the PNG files in assets/ from assets/mark.svg: `npx tsx dev/scripts/generateIcons.ts`.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../chromium/launchOptions';
import { REPOSITORY_DIRECTORY } from './processes';
import { runMain } from './runMain';

const ASSETS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets');
const BRAND_COLOR = '#2563EB';

const BACKGROUND_STYLES = {
  none: '',
  square: `background: ${BRAND_COLOR}`,
  rounded: `background: ${BRAND_COLOR}; border-radius: 26%`,
};

interface Icon {
  fileName: string;
  sizePx: number;
  /** The width of the mark as a fraction of `sizePx`. */
  markScale: number;
  background: keyof typeof BACKGROUND_STYLES;
}

const ICONS: Icon[] = [
  { fileName: 'app-mark.png', sizePx: 264, markScale: 0.62, background: 'rounded' },
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.62, background: 'square' },
  // Android launchers may mask everything outside a centred circle of 61% of the width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.37, background: 'none' },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.92, background: 'none' },
  { fileName: 'splash-icon.png', sizePx: 512, markScale: 0.62, background: 'rounded' },
];

function renderIconHtml(markSvg: string, icon: Icon): string {
  return `<!doctype html>
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; ${BACKGROUND_STYLES[icon.background]} }
      svg { width: ${icon.sizePx * icon.markScale}px }
    </style>
    <div>${markSvg}</div>`;
}

async function generateIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(renderIconHtml(markSvg, icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, icon.fileName),
        omitBackground: true,
      });
      console.log(`Wrote assets/${icon.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

runMain(generateIcons);
