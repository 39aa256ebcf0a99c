// Fails a test that calls console.warn or console.error. A test that expects a call spies on it.
import { format } from 'node:util';

const consoleErrors: Error[] = [];

for (const methodName of ['warn', 'error'] as const) {
  // The code under test could catch an error thrown here, so it is thrown after the test.
  console[methodName] = (...values) => {
    consoleErrors.push(new Error(`Unexpected console.${methodName}: ${format(...values)}`));
  };
}

function throwFirstConsoleError(): void {
  const [error] = consoleErrors.splice(0);
  if (error) throw error;
}

afterEach(throwFirstConsoleError);
// The last test's screen unmounts after the hook above.
afterAll(throwFirstConsoleError);
