import { codeFor } from '@/dev/mail';
import { newEmail } from '@/dev/members';
import { restartWithStorageFault } from '@/e2e/faults';
import { expect } from '@/e2e/fixtures';
import { button, field, openTab, sheet } from '@/e2e/locators';
import { tour } from './tour';

tour('account', async ({ t, member, open, shot }) => {
  const page = await open(member);
  await openTab(page, t('shell.tabs.me'));
  await shot(page, 'me');
  const pages = {
    profile: t('account.editProfile'),
    privacy: t('account.privacy.title'),
    credits: t('account.credits.title'),
  };
  for (const [name, label] of Object.entries(pages)) {
    await button(page, label).click();
    await shot(page, name);
    await button(page, t('common.back')).click();
  }
  await button(page, new RegExp(t('account.language'))).click();
  await shot(page, 'language');
  await button(page, t('common.dismiss')).click();
  await button(page, t('account.deletion.action')).click();
  await shot(page, 'deletion');
  await button(page, t('account.deletion.confirm')).click();
  await expect(sheet(page)).toBeHidden();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await shot(page, 'deletion-requested');

  await button(page, t('account.signOut.action')).click();
  await button(sheet(page), t('account.signOut.action')).click();
  await expect(field(page, t('account.signIn.email'))).toBeVisible();
  await shot(page, 'sign-in');
  const email = newEmail();
  await field(page, t('account.signIn.email')).fill(email);
  const code = await codeFor(email, () => button(page, t('account.signIn.sendCode')).click());
  await field(page, t('account.signIn.code')).fill('4819');
  await shot(page, 'code');
  await field(page, t('account.signIn.code')).fill('48190000');
  await button(page, t('account.signIn.title')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await shot(page, 'wrong-code');
  await field(page, t('account.signIn.code')).fill(code);
  await button(page, t('account.signIn.title')).click();
  await expect(field(page, t('account.profile.name'))).toBeVisible();
  await shot(page, 'welcome');

  await page.goto('/nowhere');
  await expect(page.getByText(t('shell.notFound.title'))).toBeVisible();
  await shot(page, 'not-found');
  await restartWithStorageFault(page);
  await expect(page.getByText(t('shell.crash.title'))).toBeVisible();
  await shot(page, 'crash');
});
