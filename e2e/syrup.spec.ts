import { fill, syrup } from './calculators';
import { expect, test } from './fixtures';
import { button, choice, field } from './locators';

const dosing = (dose: string, times = '3', days = '5') => ({
  'mL per dose': dose,
  'Doses per day': times,
  Days: days,
});

test('check 5: 3 mL, 3 times a day for 5 days is 45.0 mL and 3 bottles of 20', async ({
  memberPage: page,
}) => {
  await button(page, 'Strength and bottles').click();
  await fill(page, { ...dosing('3'), 'Bottle size': '20' });
  await expect(page.getByTestId('row-total')).toHaveText('45.0 mL');
  await expect(page.getByText('3 bottles', { exact: true })).toBeVisible();
  await expect(page.getByText('2 full bottles and 5 mL')).toBeVisible();
  await expect(page.getByTestId('grand-total')).toContainText('45.0 mL');
});

test('check 6: 7 doses per day is an inline error, with no total', async ({ memberPage: page }) => {
  await fill(page, dosing('3', '7'));
  await expect(page.getByRole('alert')).toHaveText('Doses per day: Enter 1 to 6.');
  await expect(page.getByTestId('row-total')).toHaveText('— mL');
  await expect(page.getByTestId('grand-total')).not.toContainText('mL');
});

test('a dose is read as typed, and its text is left alone', async ({ memberPage: page }) => {
  await fill(page, dosing('', '3', '3'));
  const dose = field(page, 'mL per dose');
  for (const [typed, total] of [
    ['.5', '4.5 mL'],
    ['2,5', '22.5 mL'],
    ['2.05', '18.5 mLexactly 18.45 mL'],
  ]) {
    await dose.clear();
    await dose.pressSequentially(typed);
    await expect(dose).toHaveValue(typed);
    await expect(page.getByTestId('grand-total')).toHaveText(`Grand total${total}`);
  }
  await dose.fill('250 mg');
  await expect(page.getByRole('alert')).toContainText('This field is in mL, not mg.');
});

test('two syrups take at most 12 taps', async ({ memberPage: page }) => {
  const taps = await page.evaluateHandle(() => {
    const events: string[] = [];
    for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => events.push(type), true);
    return events;
  });
  await field(page, 'mL per dose').tap();
  await page.keyboard.type('3\n3\n5');
  await button(page, 'Add syrup').tap();
  await expect(field(syrup(page, 1), 'mL per dose')).toBeFocused();
  await page.keyboard.type('5');
  await expect(page.getByTestId('grand-total')).toContainText('Finish Syrup 2');
  await button(page, 'Same as above: 3 a day, 5 days').tap();
  await expect(page.getByTestId('grand-total')).toContainText('120.0 mL');
  expect(await taps.jsonValue()).toHaveLength(9);

  await button(page, 'Remove Syrup 1').tap();
  await expect(page.getByTestId('grand-total')).toContainText('75.0 mL');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('grand-total')).toContainText('120.0 mL');
});

test('a dose in mg shows its working, and Reset clears the weight with the rows', async ({
  memberPage: page,
}) => {
  await fill(page, dosing('6', '3', '7'));
  await button(page, 'Strength and bottles').click();
  await choice(page, 'Dose in mg').click();
  await expect(field(page, 'mg per dose')).toHaveValue('');
  await fill(page, { 'mg per dose': '300' });
  await expect(page.getByText('Enter the concentration to turn mg into mL.')).toBeVisible();
  await fill(page, { Concentration: '250', 'Patient’s weight': '20' });
  await field(page, 'per').tap();
  await page.keyboard.type('5');
  await expect(field(page, 'per')).toHaveValue('5');
  await expect(syrup(page)).toContainText('300 mg ÷ 250 mg × 5 mL = 6 mL a dose');
  await expect(syrup(page)).toContainText('15 mg/kg a dose 45 mg/kg a day');
  await expect(page.getByTestId('row-total')).toHaveText('126.0 mL');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/dosesPerDay|weight/);

  await button(page, 'Reset').click();
  await expect(field(page, 'mL per dose')).toHaveValue('');
  await button(page, 'Strength and bottles').click();
  await expect(field(page, 'Patient’s weight')).toHaveValue('');
  await expect(button(page, 'Undo')).toBeHidden();
});
