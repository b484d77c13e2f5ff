import {Dimensions} from 'react-native';

/** react-native-web sets `dir` on an outermost Text and on a TextInput. */
const UNSCALED_TEXT_SELECTOR = ':is([dir=auto], span[style*=font-size]):not([data-font-scale])';

/** Overrides the inline sizes, which React writes again when a Text changes its variant. */
const SCALED_TEXT_RULE =
  '[data-font-scale] {font-size: var(--font-size) !important; line-height: var(--line-height) !important}';

interface Fiber {
  memoizedProps: {maxFontSizeMultiplier?: number} | null;
  return: Fiber | null;
}

/** react-native-web does not forward the prop to the DOM, so it is read from React's tree. */
function getMaxFontSizeMultiplier(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleNewText(fontScale: number): void {
  // All sizes are read before any is written, because a nested Text inherits its line height.
  const texts = Array.from(
    document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR),
    element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight};
    },
  );
  for (const {element, fontSize, lineHeight} of texts) {
    const scale = Math.min(fontScale, getMaxFontSizeMultiplier(element));
    element.dataset.fontScale = String(scale);
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
  }
}

/**
 * Returns a function that enlarges text as a phone's text size setting does, until the page
 * reloads. Create it before the first render, so that its listener precedes the app's.
 */
export function createFontScaleStandIn(): (fontScale: number) => void {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = currentFontScale;
  });
  return fontScale => {
    currentFontScale = fontScale;
    document.head.appendChild(document.createElement('style')).textContent = SCALED_TEXT_RULE;
    scaleNewText(fontScale);
    new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
      childList: true,
      subtree: true,
    });
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
