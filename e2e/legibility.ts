import {expect, type Locator, type Page} from '@playwright/test';

/** 200% text, from the next page load on. */
export async function useLargeText(page: Page) {
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => {
      document.documentElement.style.fontSize = '200%';
    }),
  );
}

/** Every line of `text` is drawn inside `frame` and on the screen, with none of it cut away. */
export async function expectWhole(frame: Locator, text: string) {
  const words = frame.getByText(text).first();
  await expect(words).toBeVisible();
  const bounds = await frame.evaluate(box => box.getBoundingClientRect().toJSON() as DOMRect);
  const lines = await words.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()].map(line => line.toJSON() as DOMRect);
  });
  const right = Math.min(bounds.right, frame.page().viewportSize()?.width ?? 0);
  // A space at the end of a wrapped line hangs past its box, and glyphs past their line.
  const slack = 8;
  for (const line of lines) {
    expect(line.left, text).toBeGreaterThanOrEqual(bounds.left - slack);
    expect(line.right, text).toBeLessThanOrEqual(right + slack);
    expect(line.bottom, text).toBeLessThanOrEqual(bounds.bottom + slack);
  }
}
