import type { Locator } from '@playwright/test';

/** Taps `control`, and taps the same point in the first frame that shows `nextText`. */
export async function tapTwice(control: Locator, nextText: string): Promise<void> {
  await control.click({ trial: true });
  // Both taps run in the page, because a round trip on a busy machine can outlast the guard.
  await control.evaluate(async (element: HTMLElement, text) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    while (!document.body.innerText.includes(text)) await new Promise(requestAnimationFrame);
    document
      .elementFromPoint(x + 0.75 * width, y + height / 2)
      ?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  }, nextText);
}
