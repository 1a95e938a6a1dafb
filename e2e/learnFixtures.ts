import type { Page } from '@playwright/test';
import { test as base } from './fixtures';
import { openShelf, type Shelf } from './learn';
import { openTab } from './locators';

type Fixtures = {
  shelf: Shelf;
  /** Opens Learn on a new device of the member's, which sees the shelf's lectures only. */
  openLearn: () => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  async shelf({}, provide) {
    const shelf = await openShelf();
    await provide(shelf);
    await shelf.close();
  },

  openLearn: ({ shelf, member, openDevice }, provide) =>
    provide(async () => {
      const page = await shelf.showOn(await openDevice(member));
      await openTab(page, 'Learn');
      return page;
    }),
});
