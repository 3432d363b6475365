import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on any console warning, console error or exception. */
export const test = base.extend<{ expectedConsoleOutput: RegExp | null }>({
  expectedConsoleOutput: [null, { option: true }],

  page: async ({ page, expectedConsoleOutput }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    await runTest(page);
    expect(messages.filter((message) => !expectedConsoleOutput?.test(message))).toEqual([]);
  },
});

/** Polls, because text has too little contrast while an overlay fades in. */
export async function expectNoAxeViolations(page: Page): Promise<void> {
  async function listViolations() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }
  await expect.poll(listViolations, { timeout: 20_000 }).toEqual([]);
}
