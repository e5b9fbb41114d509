/**
 * On a phone, a screen that loses the focus takes no input. In a browser the navigators only switch `aria-hidden` on,
 * which leaves its controls reachable by the Tab key. An element that is hidden from its first render is not affected.
 */
export function emulateInactiveScreens(): void {
  new MutationObserver((records) => {
    for (const element of records.map(({ target }) => target as HTMLElement)) {
      element.inert = element.ariaHidden === 'true';
    }
  }).observe(document.body, { attributeFilter: ['aria-hidden'], subtree: true });
}
