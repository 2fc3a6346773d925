import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from '../../support/appDriver';

const LOCAL_URL_PATTERN = /^(blob:|data:|(http|ws):\/\/(localhost|127\.0\.0\.1)[:/])/;

/** The `app` fixture fails a test on any console error, uncaught error or non-local request. */
export const test = baseTest.extend({
  async app({ page }, use) {
    const problems = [];
    const expectedErrors = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (!LOCAL_URL_PATTERN.test(request.url())) problems.push(`Request to ${request.url()}`);
    });

    const listProblems = () =>
      problems.filter((problem) => !expectedErrors.some((pattern) => pattern.test(problem)));

    await use({
      ...createAppDriver(page, {
        appUrl: process.env.E2E_APP_URL,
        apiUrl: process.env.E2E_API_URL,
      }),
      /** Allows console errors that match `pattern`, such as Chromium's log of an HTTP 429. */
      allowConsoleError: (pattern) => expectedErrors.push(pattern),
      listProblems,
    });

    expect(listProblems()).toEqual([]);
  },
});

export { expect };
