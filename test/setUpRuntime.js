// Removes what Hermes lacks, and fails a test that writes a warning or an error to the console.
import { format } from 'node:util';

for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
  'DisplayNames',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;

const consoleMessages = [];
for (const method of ['warn', 'error']) {
  console[method] = (...args) => consoleMessages.push(format(...args));
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages[0]}`);
});
