const { format } = require('node:util');

// Messages are collected instead of thrown, because the code under test could catch the error.
const consoleMessages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...values) => consoleMessages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
