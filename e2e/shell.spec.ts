import { restartWithStorageFault } from './faults';
import { expect, test } from './fixtures';
import { button, choice, field, screen, sheet } from './locators';

test('an unknown link leads back into the app', async ({ memberPage: page }) => {
  await page.goto('/nowhere');
  await button(page, 'Go to the calculators').click();
  await expect(field(page, 'mL per dose')).toBeVisible();
});

test('the error screen recovers once the fault has passed', async ({ memberPage: page }) => {
  await restartWithStorageFault(page);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(field(page, 'mL per dose')).toBeVisible();
});

test('on a PC the content keeps a readable width and works by keyboard', async ({ member, openDevice }) => {
  const page = await openDevice(member, { viewport: { width: 1440, height: 900 }, hasTouch: false });
  expect(await screen(page).boundingBox()).toMatchObject({ x: 400, width: 640 });
  await field(page, 'mL per dose').focus();
  for (const key of ['3', 'Tab', '3', 'Tab', '5']) await page.keyboard.press(key);
  await expect(page.getByTestId('grand-total')).toContainText('45.0 mL');

  await choice(page, 'Rent').press('Space');
  await expect(button(page, 'New scenario')).toBeVisible();
  await page.getByRole('tab', { name: 'Me' }).press('Enter');
  await button(page, 'Sign out').press('Enter');
  await expect(sheet(page)).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Dismiss')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Sign out')).toBeFocused();

  // The tab that was left must not take the focus.
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});
