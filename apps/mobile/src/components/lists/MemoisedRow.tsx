import { replaceEqualDeep } from '@tanstack/react-query';
import { cloneElement, memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

function listHandlerNames(props: Props): string[] {
  return Object.keys(props).filter((name) => /^on[A-Z]/.test(name) && typeof props[name] === 'function');
}

/** Everything in `element` that can affect what it draws. Of an event handler, that is only its presence. */
function describeElement({ type, key, props }: ReactElement<Props>) {
  const handlerMarks = Object.fromEntries(listHandlerNames(props).map((name) => [name, true]));
  return { type, key, props: { ...props, ...handlerMarks } };
}

interface RowContentProps {
  element: ReactElement<Props>;
  callLatestHandler: (name: string, args: unknown[]) => unknown;
}

const RowContent = memo(
  function RowContent({ element, callLatestHandler }: RowContentProps) {
    const handlers = listHandlerNames(element.props).map((name) => [
      name,
      (...args: unknown[]) => callLatestHandler(name, args),
    ]);
    return cloneElement(element, Object.fromEntries(handlers));
  },
  (previous, next) => {
    const previousDescription = describeElement(previous.element);
    // It returns its first argument when the two are deeply equal.
    return replaceEqualDeep(previousDescription, describeElement(next.element)) === previousDescription;
  },
);

/**
 * Re-renders its child only when the child's props differ in value. A new `on…` handler causes no render, and an event
 * always reaches the latest one, so a list can pass inline closures.
 */
export function MemoisedRow({ children }: { children: ReactElement }) {
  const element = children as ReactElement<Props>;
  const callLatestHandler = useLatestCallback((name: string, args: unknown[]) =>
    (element.props[name] as Handler | undefined)?.(...args),
  );
  return <RowContent element={element} callLatestHandler={callLatestHandler} />;
}
