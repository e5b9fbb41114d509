/** Starts the clock of each test in the file at `timestamp`. It keeps running, so requests and animations finish. */
export function startClockAt(timestamp: string): void {
  beforeEach(() =>
    jest.useFakeTimers({
      now: new Date(timestamp),
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}
