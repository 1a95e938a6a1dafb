import type { Page } from '@playwright/test';
import { userKey } from '@/lib/storageKeys';

/** Restarts the app on a device whose storage fails once. */
export async function restartWithStorageFault(page: Page) {
  await page.addInitScript((failing) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== failing) return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('The disk is busy.');
    };
  }, userKey);
  await page.reload();
}
