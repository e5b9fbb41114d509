/** In a browser, the to-do list's drag gesture sets `touch-action: none` on it. On a phone it scrolls regardless. */
export function allowTouchScrolling(): void {
  const textContent = '[data-testid="todo-list"], :has(> [data-testid="todo-list"]) { touch-action: pan-y !important }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
