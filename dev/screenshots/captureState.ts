import path from 'node:path';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_SCALED_FONT_SIZE, typography } from '@/theme/typography';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../scripts/processes';
import type { Appearance } from './variants';

export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

/** A browser has no font scale, so this imitates 200% for all text that scales on a phone. */
const LARGE_TEXT_CSS = Object.values(typography)
  .map(({ fontSize, lineHeight }) => {
    const scale = Math.min(2, MAX_SCALED_FONT_SIZE / fontSize);
    return `[style*="font-size: ${fontSize}px"]:not([role=tab] *, [role=img] *, [aria-hidden] > *) {
      font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  })
  .join('\n');

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

async function findSmallTargets(page: Page): Promise<string[]> {
  const controls = page.locator('[role=button], [role=tab], [role=radio], [role=checkbox]');
  const targets = await controls.filter({ visible: true }).evaluateAll((elements) =>
    elements.map((element) => {
      const { width, height } = element.getBoundingClientRect();
      return { label: element.ariaLabel ?? element.textContent, size: Math.min(width, height) };
    }),
  );
  return targets
    .filter(({ size }) => Math.round(size) < MIN_TOUCH_SIZE)
    .map(({ label, size }) => `touch target "${label}" is ${size} points`);
}

/** Saves a screenshot of the page in `appearance` and returns its accessibility findings. */
export async function captureState(
  page: Page,
  stateName: string,
  appearance: Appearance,
): Promise<string[]> {
  const fileName = `${appearance.directoryName}/${stateName}.png`;
  await page.emulateMedia({ colorScheme: appearance.colorScheme });
  await page.evaluate(
    'new Promise((done) => requestAnimationFrame(() => requestIdleCallback(done, { timeout: 500 })))',
  );
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, fileName),
    animations: 'disabled',
    style: appearance.hasLargeText ? LARGE_TEXT_CSS : undefined,
  });
  if (appearance.hasLargeText) return [];

  const findings = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
  return findings.map((finding) => `${fileName}: ${finding}`);
}
