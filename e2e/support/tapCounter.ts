import type { Locator, Page } from '@playwright/test';

/**
 * Counts every finger or mouse press that `page` receives from now on, whichever helper makes it.
 * Returns a function that reads the count.
 */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

/** Types `text` as a person does. Typing is free, but focusing `field` costs a tap. */
export async function tapAndType(field: Locator, text: string): Promise<void> {
  const isFocused = await field.evaluate((element) => element === document.activeElement);
  if (!isFocused) await field.tap();
  await field.fill(text);
}
