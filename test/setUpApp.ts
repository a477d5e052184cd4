import { format } from 'node:util';

// The app has its own fake clock. These timers are those of the interface libraries, and `renderApp` advances them.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...parameters) => consoleMessages.push(format(...parameters)));
  }
});

// The mocks of React Native record each call, which keeps every rendered tree in memory.
afterEach(() => jest.clearAllMocks());

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test wrote errors or warnings to the console:\n${messages.join('\n')}`);
});
