/* global afterEach */
const { timeoutManager } = require('@tanstack/react-query');

const timers = new Set();

function trackTimer(timer) {
  timers.add(timer);
  return timer;
}

// A retry delay, and the throttle of the cache's persister, outlive their query client and would keep the worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(() => {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
});
