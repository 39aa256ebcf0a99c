import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/theme/tokens';

const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';
/** A switch is omitted because its row is the target, and the keyboard toolbar has a fixed size. */
const CONTROL_SELECTOR =
  ':is([role="button"], [role="checkbox"], [role="radio"], [role="tab"], input[dir], textarea)' +
  ':not([data-testid^="keyboard.toolbar"])';

// The next three functions run in the page, so they can use nothing else from this module.

function findSmallTargets(controls: HTMLElement[], minSize: number): string[] {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`);
}

function findBrokenWords(elements: HTMLElement[]): string[] {
  // A wider word, such as "methemoglobinemia" at 200%, fits in no card.
  const maxWordWidth = 0.75 * innerWidth;
  const faults: string[] = [];
  const range = document.createRange();
  for (const element of elements) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{N}]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = Array.from(range.getClientRects());
        const lineCount = new Set(rects.map(({ top }) => top)).size;
        const wordWidth = rects.reduce((total, { width }) => total + width, 0);
        if (lineCount > 1 && wordWidth <= maxWordWidth) faults.push(`broken word: ${word}`);
      }
    }
  }
  return faults;
}

function findOverflowingText(elements: HTMLElement[]): string[] {
  return elements
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, borderRightWidth } = getComputedStyle(parent);
        if (overflowX === 'auto') return false;
        if (overflowX === 'visible' && borderRightWidth === '0px') continue;
        const bounds = parent.getBoundingClientRect();
        if (left < bounds.left - 1 || right > bounds.right + 1) return true;
      }
      return false;
    })
    .map((element) => `overflowing text: ${element.textContent}`);
}

/** Checks the whole screen, including the content that a screenshot leaves below the viewport. */
export async function findLayoutFaults(page: Page): Promise<string[]> {
  const texts = page.locator(TEXT_SELECTOR).filter({ visible: true });
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return [
    ...(await controls.evaluateAll(findSmallTargets, MIN_TARGET_SIZE)),
    ...(await texts.evaluateAll(findBrokenWords)),
    ...(await texts.evaluateAll(findOverflowingText)),
  ];
}
