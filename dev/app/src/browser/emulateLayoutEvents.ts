/**
 * A phone calls `onLayout` when a view moves. react-native-web calls it from a `ResizeObserver`, so only when the size
 * changes. This makes the observer also report the children that an added or removed sibling has moved.
 */
export function emulateLayoutEvents(): void {
  const observations = new WeakMap<Node, { observer: ResizeObserver; offsetTop?: number }>();

  window.ResizeObserver = class extends ResizeObserver {
    override observe(target: Element, options?: ResizeObserverOptions): void {
      observations.set(target, observations.get(target) ?? { observer: this });
      super.observe(target, options);
    }
  };

  new MutationObserver((records) => {
    for (const parent of new Set(records.map(({ target }) => target))) {
      for (const child of parent.childNodes as NodeListOf<HTMLElement>) {
        const observation = observations.get(child);
        if (observation && observation.offsetTop !== child.offsetTop) {
          observation.offsetTop = child.offsetTop;
          // A new observation is always reported once.
          observation.observer.unobserve(child);
          observation.observer.observe(child);
        }
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
