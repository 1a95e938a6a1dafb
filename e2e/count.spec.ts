import { doubleCounter, fixedReply } from '@/dev/countDouble';
import { codeFor } from '@/dev/mail';
import { newMember } from '@/dev/members';
import { cheapest, type Point } from '@/features/count/rules/layout';
import {
  bareSpot,
  capture,
  checkTray,
  countTray,
  expectMarkersOn,
  expectTotals,
  nextTray,
  photoFrame,
  photoOnPage,
  putUnderCamera,
  swipe,
  tapPhoto,
  total,
  withCamera,
} from './count';
import { expect, test } from './fixtures';
import { button, choice, field, openTab, screen, sheet } from './locators';

withCamera();

const nearest = <Pill extends Point>(pills: Pill[], x: number, y: number) =>
  cheapest(pills, (pill) => Math.hypot(pill.x - x, pill.y - y)) ?? pills[0];

test.describe('the result', () => {
  test('check 7: 20 tablets and 2 halves are whole 20, half 2 and 21 tablet units', async ({
    memberPage: page,
  }) => {
    const { pills, requests } = await countTray(page, checkTray);
    await expectTotals(page, '21 tablet units', checkTray);
    await expectMarkersOn(page, pills);
    await expect(photoFrame(page).locator('text')).toHaveText(pills.map((_, index) => String(index + 1)));
    await expect(page.getByRole('alert')).toHaveCount(0);
    expect(requests.map(({ mode }) => mode)).toEqual(['half']);

    await button(page, 'Count again').click();
    await nextTray(page, 5);
    await capture(page);
    await expectTotals(page, '5 tablet units', { whole: 5 });
  });

  test('check 8: a tap removes one marker, and the totals drop by one', async ({ memberPage: page }) => {
    const { pills } = await countTray(page, checkTray);
    const [tablet] = pills.filter(({ kind }) => kind === 'whole');
    await tapPhoto(page, tablet);
    await expectTotals(page, '20 tablet units', { whole: 19, half: 2 });
    await expectMarkersOn(
      page,
      pills.filter((pill) => pill !== tablet),
    );
  });

  test('a tap adds the chosen kind, Undo takes it back, and nothing changes while markers are hidden', async ({
    memberPage: page,
  }) => {
    const { pills } = await countTray(page, checkTray);
    await choice(page, 'Half 2').click();
    await tapPhoto(page, bareSpot);
    await expectTotals(page, '21.5 tablet units', { whole: 20, half: 3 });
    await expectMarkersOn(page, [...pills, { ...bareSpot, kind: 'half' }]);
    await button(page, 'Undo').click();

    await button(page, 'Hide markers').click();
    await expectMarkersOn(page, []);
    await tapPhoto(page, pills[0]);
    await expectMarkersOn(page, pills);
    await expect(button(page, 'Undo')).toBeDisabled();
  });

  test('501 pills count as 501, with the warning, and a tap hits the right one at any zoom', async ({
    memberPage: page,
  }) => {
    const left = new Set((await countTray(page, { whole: 501 })).pills);
    await expectTotals(page, '501 tablet units', { whole: 501 });
    await expect(page.getByRole('alert')).toContainText('More than 500 pills. Spread the pills out');

    for (let round = 0; round < 3; round += 1) {
      const pill = nearest([...left], 800, 640);
      await tapPhoto(page, { x: pill.x + pill.w / 4, y: pill.y });
      left.delete(pill);
      await expect(total(page)).toHaveText(`${left.size} tablet units`);

      const before = await photoOnPage(page);
      const { x, y } = before.at(pill);
      await swipe(
        page,
        [
          { x: x - 20, y },
          { x: x - 110, y },
        ],
        [
          { x: x + 20, y },
          { x: x + 110, y },
        ],
      );
      const pinched = await photoOnPage(page);
      expect(Math.hypot(pinched.at(pill).x - x, pinched.at(pill).y - y)).toBeLessThan(20);
      if (round < 2) expect(pinched.scale).toBeGreaterThan(before.scale * 1.8);

      const down = round % 2 ? -60 : 60;
      await swipe(page, [
        { x, y },
        { x, y: y + down },
      ]);
      expect(((await photoOnPage(page)).at(pill).y - pinched.at(pill).y) / down).toBeGreaterThan(0.6);
    }
    await photoFrame(page).press('0');
    await expectMarkersOn(page, [...left]);
  });

  test('a brief touch with two fingers changes no marker', async ({ memberPage: page }) => {
    const { pills } = await countTray(page, checkTray);
    const browser = await page.context().newCDPSession(page);
    const touchPoints = [150, 230].map((x, id) => ({ id, x, y: 300 }));
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await tapPhoto(page, pills[0]);
    await expectMarkersOn(page, pills.slice(1));
  });

  test('on a PC the wheel, the keys and the buttons zoom, and totals are corrected without pointing', async ({
    memberPage: page,
  }) => {
    const { pills } = await countTray(page, checkTray);
    const pill = nearest(
      pills.filter(({ kind }) => kind === 'whole'),
      720,
      720,
    );
    const whole = await photoOnPage(page);
    const expectZoom = (zoom: number) =>
      expect.poll(async () => (await photoOnPage(page)).scale / whole.scale).toBeCloseTo(zoom, 1);

    const { x, y } = whole.at(pill);
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -600);
    await expectZoom(4);
    await page.mouse.click(x, y);
    await expect(total(page)).toHaveText('20 tablet units');
    await photoFrame(page).press('-');
    await expectZoom(2);
    await button(page, 'Zoom in').press('Enter');
    await expectZoom(4);

    await button(page, 'Correct totals').press('Enter');
    for (const step of ['Half: one fewer', 'Capsule: one more', 'Done'])
      await button(sheet(page), step).press('Enter');
    await expectTotals(page, '19.5 tablet units + 1 capsule', { whole: 19, half: 1, capsule: 1 });
    await expect(page.getByText('1 pill was added without a marker.')).toBeVisible();
  });

  test('doubts are ringed, "Show me" zooms to each in turn, and each photo fault says what to do', async ({
    memberPage: page,
  }) => {
    const doubts = [
      { x: 900, y: 500, w: 80, h: 80 },
      { x: 500, y: 900, w: 80, h: 80 },
    ];
    await countTray(page, checkTray, { doubts, warnings: ['blurred', 'too_dark', 'too_far', 'cut_off'] });
    await expect(page.getByTestId('doubt')).toHaveCount(2);
    await expect(page.getByRole('alert')).toContainText([
      'Hold the camera still',
      'Turn the torch on',
      'Move closer',
      'Get the whole tray in the frame',
      '2 spots need a look',
    ]);

    const whole = await photoOnPage(page);
    const middle = whole.at({ x: 720, y: 720 });
    for (const [index, doubt] of doubts.entries()) {
      await button(page, index ? 'Next' : 'Show me').click();
      await expect(page.getByText(`Spot ${index + 1} of 2`)).toBeVisible();
      const { at, scale } = await photoOnPage(page);
      expect(scale).toBeGreaterThan(3 * whole.scale);
      expect(Math.hypot(at(doubt).x - middle.x, at(doubt).y - middle.y)).toBeLessThan(2);
    }
    await button(page, 'Done').click();
    await expect(page.getByText('2 spots checked')).toBeVisible();
    expect((await photoOnPage(page)).scale).toBeCloseTo(whole.scale);
  });

  test('halves in tablet mode are offered in one tap, the photo stays put, and the mode is remembered', async ({
    memberPage: page,
  }) => {
    const pills = await putUnderCamera(checkTray);
    const asTablets = pills.map((pill) =>
      pill.kind === 'half' ? { ...pill, kind: 'whole' as const, seen_as: pill.kind } : pill,
    );
    const requests = await doubleCounter(page, fixedReply(asTablets));
    await openTab(page, 'Count');
    await choice(page, 'Tablet').click();
    await capture(page);
    await expectTotals(page, '22 tablet units', { whole: 22 });
    await expect(page.getByText('2 look like halves')).toBeVisible();
    const before = (await photoOnPage(page)).at(bareSpot);
    await button(page, 'Count as halves').click();
    await expectTotals(page, '21 tablet units', checkTray);
    expect((await photoOnPage(page)).at(bareSpot)).toEqual(before);
    expect(requests[0].mode).toBe('tablet');

    const questions: string[] = [];
    page.on('dialog', (dialog) => {
      questions.push(dialog.type());
      return dialog.accept();
    });
    await page.reload();
    await expect(choice(page, 'Tablet')).toBeChecked();
    await expect(page.getByText('Last count')).toBeHidden();
    await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
    expect(questions).toEqual(['beforeunload']);
  });
});

test.describe('the job around the count', () => {
  test('a target says how many to add or remove, in capsules too', async ({ memberPage: page }) => {
    await countTray(page, { capsule: 29 });
    await expectTotals(page, '29 capsules', { capsule: 29 });
    const enter = async (target: string) => {
      await field(page, 'Amount to dispense').fill(target);
      await page.keyboard.press('Enter');
    };
    await button(page, 'Set target').click();
    await enter('30.2');
    await expect(sheet(page).getByRole('alert')).toContainText('whole pills or halves');
    await enter('30');
    await expect(button(page, 'Add 1 to reach 30')).toBeVisible();
    await tapPhoto(page, bareSpot);
    await button(page, 'Exactly 30').click();
    await enter('28');
    await button(page, 'Remove 2 to reach 28').click();
    await button(page, 'Clear target').click();
    await expect(button(page, 'Set target')).toBeVisible();
  });

  test('trays add up, can be retaken or removed, and are neither lost nor carried on unasked', async ({
    memberPage: page,
  }) => {
    await countTray(page, checkTray, { warnings: ['blurred'] });
    await button(page, 'Add a tray').click();
    await expect(page.getByText('Adding tray 2 to 21 tablet units')).toBeVisible();
    await nextTray(page, 10);
    await capture(page);
    await expectTotals(page, '31 tablet units in 2 trays', { whole: 30, half: 2 });

    await expect(page.getByRole('alert')).toHaveText('Tray 1 has a warning');
    await button(page, 'View').click();
    await button(page, 'Count again').click();
    await button(page, 'Retake tray 1').click();
    await nextTray(page, 18);
    await capture(page);
    await expectTotals(page, '28 tablet units in 2 trays', { whole: 28 });

    await page.goBack();
    await expect(page.getByText('Last count: 28 tablet units')).toBeVisible();
    await doubleCounter(page, 'internal');
    await capture(page);
    await button(page, 'Start a new count').click();
    await button(page, 'Count again').click();
    await button(page, 'View').click();
    await expectTotals(page, '28 tablet units in 2 trays', { whole: 28 });

    await button(page, 'Next tray').click();
    await button(page, 'Remove tray 2').click();
    await button(sheet(page), 'Remove tray 2').click();
    await expectTotals(page, '18 tablet units', { whole: 18 });
  });

  test('a count is not written to the device, and the next account does not see it', async ({
    memberPage: page,
  }) => {
    await countTray(page, checkTray);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/image\/jpeg|markers/);
    await button(page, 'Add a tray').click();
    await openTab(page, 'Me');
    await button(page, 'Sign out').click();
    await button(sheet(page), 'Sign out').click();

    const { email } = await newMember();
    await field(page, 'E-mail address').fill(email);
    await field(page, 'One-time code').fill(await codeFor(email, () => button(page, 'Send code').click()));
    await button(page, 'Sign in').click();
    await openTab(page, 'Count');
    await expect(button(page, 'Capture')).toBeEnabled();
    await expect(screen(page)).not.toContainText('tablet units');
  });
});
