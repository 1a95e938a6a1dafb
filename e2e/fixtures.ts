import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { newMember, type TestMember } from '@/dev/members';
import { testPorts } from '@/dev/ports';
import { sessionKey, userKey } from '@/lib/storageKeys';

/** What a browser holds once the member has entered their code. */
function signedInState({ id, email, session }: TestMember) {
  const localStorage = [
    { name: sessionKey, value: JSON.stringify(session) },
    { name: userKey, value: JSON.stringify({ id, email }) },
  ];
  return { cookies: [], origins: [{ origin: `http://127.0.0.1:${testPorts.web}`, localStorage }] };
}

type Fixtures = {
  /** Fails the test if a page of the context throws, or asks any host but this machine for anything. */
  watch: (context: BrowserContext) => void;
  /** Opens the app, signed in, in a browser profile of its own. */
  openDevice: (member: TestMember, options?: BrowserContextOptions) => Promise<Page>;
  member: TestMember;
  /** A new member, signed in, in English. */
  memberPage: Page;
};

export const test = base.extend<Fixtures>({
  async watch({}, provide) {
    const faults: string[] = [];
    await provide((context) => {
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
          faults.push(`Outside request: ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  async context({ context, watch }, provide) {
    watch(context);
    await provide(context);
  },

  async openDevice({ browser, watch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (member, options) => {
      const context = await browser.newContext({ storageState: signedInState(member), ...options });
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await page.goto('/');
      await expect(page.getByRole('tablist')).toBeVisible();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  member: async ({}, provide) => provide(await newMember()),
  memberPage: async ({ member, openDevice }, provide) => provide(await openDevice(member)),
});

export { expect };
