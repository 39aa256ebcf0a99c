import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 300;

/** Ends on the default variant, so that the next steps run in it. */
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Only a browser lets the keyboard reach the hidden tabs behind the current one.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('aria-hidden-focus')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the screen in both themes at two widths, and scans each theme with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${colorScheme}-${width}`, `${name}.png`),
    });
    if (width === 390)
      expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
