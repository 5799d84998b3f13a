import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270106 });

let logged = [];

beforeEach(() => {
  logged = [];
  // Database replies arrive outside act(), as they do on a phone; the tests wait for what they show.
  console.error = (...args) => void (/not wrapped in act/.test(args[0]) || logged.push(format(...args)));
});

afterEach(() => {
  if (logged.length > 0)
    throw new Error(`console.error was called:\n${logged.join('\n')}`);
});
