import { expect, test as base } from '@playwright/test';

import { Phone } from './Phone';

// react-native-web reports the deprecated props that React Navigation and other libraries still pass.
const LIBRARY_DEPRECATION_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated/;

export const test = base.extend({
  languageTag: ['en-US', { option: true }],

  /** The simulated phone. Its test fails if the app throws or prints a warning. */
  phone: async ({ page, languageTag }, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      const text = message.text();
      const isRequestFailure =
        /^Failed to load resource|^WebSocket connection/.test(text);
      if (
        ['warning', 'error'].includes(message.type()) &&
        !isRequestFailure &&
        !LIBRARY_DEPRECATION_PATTERN.test(text)
      ) {
        problems.push(text);
      }
    });
    await provideFixture(new Phone(page, languageTag));
    expect(problems).toEqual([]);
  },
});

export { expect };
