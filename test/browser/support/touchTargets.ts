import type {Page} from 'playwright-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

/** Describes each rendered control that is narrower or lower than 44 dp. */
export async function listSmallTargets(page: Page): Promise<string[]> {
  const targets = await page.locator(CONTROL_SELECTOR).evaluateAll(elements =>
    elements
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: Math.round(element.getBoundingClientRect().width),
        height: Math.round(element.getBoundingClientRect().height),
      })),
  );
  return targets
    .filter(({width, height}) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({name, width, height}) => `${name}: ${width} × ${height}`);
}
