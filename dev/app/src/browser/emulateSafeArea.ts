export const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** A desktop browser resolves `env(safe-area-inset-*)` to 0, so override the padding of elements that use it. */
export function emulateSafeArea(): void {
  const textContent = `[style*="safe-area-inset-top"] {
    padding-top: ${SAFE_AREA_INSETS.top}px !important;
    padding-bottom: ${SAFE_AREA_INSETS.bottom}px !important;
  }`;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
