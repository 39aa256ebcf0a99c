import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { findLayoutFaults } from './layout-faults';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 300;

interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale: number;
  isScanned: boolean;
}

const DEFAULT_VARIANT: Variant = {
  colorScheme: 'light',
  width: 390,
  height: 844,
  fontScale: 1,
  isScanned: true,
};
const SMALL_VARIANT: Variant = { ...DEFAULT_VARIANT, width: 320, height: 640, isScanned: false };

/** Starts in the current theme, because a component that mounts during a theme change misses it. */
const VARIANTS: Record<string, Variant> = {
  'light-390': DEFAULT_VARIANT,
  'dark-390': { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  'dark-320': { ...SMALL_VARIANT, colorScheme: 'dark' },
  'light-320': SMALL_VARIANT,
  'large-text-320': { ...SMALL_VARIANT, fontScale: 2 },
  'large-text-390': { ...DEFAULT_VARIANT, fontScale: 2, isScanned: false },
};

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const { colorScheme, width, height, fontScale } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(
    `devSettings.fontScale = ${fontScale}; visualViewport.dispatchEvent(new Event('resize'))`,
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // A sheet animates to its new position.
  for (const dialog of await page.getByRole('dialog').elementHandles())
    await dialog.waitForElementState('stable');
}

/** Playwright retries a covered target by scrolling it, even in a view that a user cannot scroll. */
function resetUnscrollableViews(): void {
  for (const element of Array.from(document.querySelectorAll('div')))
    if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
}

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

/** Saves the screen and checks its layout in every variant, and scans each theme with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(resetUnscrollableViews);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
    expect.soft(await findLayoutFaults(page), `${name}, ${variantName}`).toEqual([]);
    if (variant.isScanned)
      expect.soft(await findSeriousViolations(page), `${name}, ${variantName}`).toEqual([]);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
