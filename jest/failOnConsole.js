/* global afterEach */
const { format } = require('node:util');

const messages = [];

// Throwing here would be caught by the code under test. A test that expects a message replaces the method with a spy.
for (const method of ['error', 'warn']) {
  console[method] = (...args) => messages.push(new Error(`unexpected console.${method}: ${format(...args)}`));
}

afterEach(() => {
  const [firstMessage] = messages.splice(0);
  if (firstMessage) {
    throw firstMessage;
  }
});
