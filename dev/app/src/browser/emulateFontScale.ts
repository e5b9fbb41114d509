import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
/** From the element, through three context wrappers, to the `Text` that rendered it. */
const FIBER_SEARCH_DEPTH = 5;

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

let fontScale = 1;

// react-native-web always reports a `fontScale` of 1. This listener is registered before any component's.
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

/** react-native-web does not forward the scaling props to the DOM, so they are read from React's fiber. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | null | undefined;
  for (let depth = 0; fiber && depth < FIBER_SEARCH_DEPTH; depth += 1, fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Scales the mounted text as a phone's text size setting does. Call it once per page load. */
export async function emulateFontScale(scale: number): Promise<void> {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

  // Every size is read before any is written, because nested text inherits its parent's.
  const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const multiplier = Math.min(scale, getMaxFontScale(element));
    element.style.fontSize = `${fontSize * multiplier}px`;
    element.style.lineHeight = Number.isNaN(lineHeight) ? '' : `${lineHeight * multiplier}px`;
  }
}
