import type { Locator, Page } from '@playwright/test';

/** A string must equal the whole name. A row's name includes its subtitle, so give it a pattern. */
export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Ignores the screens and tabs that are mounted behind the current one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}
