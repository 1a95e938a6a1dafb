import AxeBuilder from '@axe-core/playwright';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import type { TestMember } from '@/dev/members';
import { expect, test } from '@/e2e/fixtures';
import { en } from '@/locales/en';
import { ko } from '@/locales/ko';

type Tour = {
  t: TFunction;
  language: 'en' | 'ko';
  member: TestMember;
  /** Opens the app in this run's language, size and text scale. */
  open: (member: TestMember, options?: BrowserContextOptions) => Promise<Page>;
  /** Checks the screen and takes its picture, light and dark. */
  shot: (page: Page, name: string) => Promise<void>;
};

const sizes = [
  { name: '390', viewport: { width: 390, height: 844 }, textSize: 16 },
  { name: '320', viewport: { width: 320, height: 568 }, textSize: 16 },
  { name: '390-large-text', viewport: { width: 390, height: 844 }, textSize: 32 },
];

const brokenText = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]|\\{\\{|NaN|Infinity|undefined`);

async function expectAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(faults, `axe on ${name}`).toEqual([]);
}

/** Walks through an area's screens and states, once for each language and size. Pictures go to .cache/screenshots. */
export function tour(area: string, walk: (tour: Tour) => Promise<void>) {
  for (const language of ['en', 'ko'] as const) {
    for (const { name: size, viewport, textSize } of sizes) {
      test(`${area} @${language}-${size}`, async ({ member, openDevice }) => {
        const resources = { en: { translation: en }, ko: { translation: ko } };
        await walk({
          t: await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } }),
          language,
          member,
          async open(user, options) {
            const page = await openDevice(user, {
              locale: language,
              viewport,
              reducedMotion: 'reduce',
              ...options,
            });
            if (textSize !== 16) {
              const browser = await page.context().newCDPSession(page);
              await browser.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
              await page.reload();
            }
            return page;
          },
          async shot(page, name) {
            await page.evaluate(() => document.fonts.ready);
            expect.soft(await page.locator('body').innerText(), `text of ${name}`).not.toMatch(brokenText);
            for (const colorScheme of ['dark', 'light'] as const) {
              await page.emulateMedia({ colorScheme });
              // Lets a sheet arrive and the theme repaint.
              await page.waitForTimeout(200);
              await expectAccessible(page, `${name}, ${colorScheme}`);
              await page.screenshot({
                path: `.cache/screenshots/${language}-${size}-${colorScheme}/${area}-${name}.png`,
              });
            }
          },
        });
      });
    }
  }
}
