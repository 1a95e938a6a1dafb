import { fill, fullSite, scenarioCard, seedScenario, syrup } from '@/e2e/calculators';
import { expect } from '@/e2e/fixtures';
import { button, choice, field, sheet } from '@/e2e/locators';
import { tour } from './tour';

tour('syrup', async ({ t, language, member, open, shot }) => {
  const page = await open(member);
  const [dose, times, days] = [
    t('syrup.fields.dose', { unit: 'mL' }),
    t('syrup.fields.dosesPerDay'),
    t('syrup.fields.days'),
  ];
  await expect(syrup(page)).toBeVisible();
  await shot(page, 'empty');

  await button(page, t('syrup.unfold')).click();
  await fill(page, {
    [t('syrup.name')]: language === 'ko' ? '아목시실린' : 'Amoxicillin',
    [dose]: '6',
    [times]: '3',
    [days]: '7',
    [t('syrup.fields.strengthMg')]: '250',
    [t('syrup.fields.strengthMl')]: '5',
    [t('syrup.fields.bottle')]: '60',
  });
  await shot(page, 'filled');
  await button(page, t('syrup.add')).click();
  await fill(syrup(page, 1), { [dose]: '250 mg' });
  await shot(page, 'error');

  await button(page, t('syrup.remove', { name: t('syrup.numbered', { number: 2 }) })).click();
  await choice(page, t('syrup.doseIn', { unit: 'mg' })).click();
  await fill(page, {
    [t('syrup.fields.dose', { unit: 'mg' })]: '200',
    [t('syrup.fields.strengthMg')]: '228.5',
    [t('syrup.weight')]: '14',
  });
  await shot(page, 'dose-in-mg');
});

tour('rent', async ({ t, language, member, open, shot }) => {
  const page = await open(member);
  await choice(page, t('shell.calculators.rent')).click();
  await expect(page.getByText(t('rent.list.empty'))).toBeVisible();
  await shot(page, 'empty');

  const [name, vast] =
    language === 'ko' ? ['마포 메디컬 빌딩', '대학병원 문전'] : ['Mapo clinic building', 'Hospital gate'];
  await seedScenario(member, { name: vast, rent: 1e11, labor: 1e11, deposit: 1e11, margin_pct: 0.0001 });
  await seedScenario(member, { name, ...fullSite });
  await page.reload();
  await scenarioCard(page, name).click();
  await shot(page, 'editor');
  await button(page, t('rent.report.open')).click();
  await shot(page, 'breakdown');
  await button(page, t('common.dismiss')).click();
  await button(page, t('rent.margin.open')).click();
  await fill(sheet(page), { [t('rent.margin.fees')]: '1600만', [t('rent.margin.otcMargin')]: '35' });
  await shot(page, 'margin');
  await button(page, t('common.dismiss')).click();

  await page.context().setOffline(true);
  await button(page, t('rent.actions.duplicate')).click();
  await expect(field(page, t('rent.editor.name'))).toHaveValue(name + t('rent.copySuffix'));
  await fill(page, { [t('rent.fields.rent')]: '3,80,0' });
  await shot(page, 'error');
  await fill(page, { [t('rent.fields.key_money')]: '2억', [t('rent.fields.rent')]: '380만' });
  await shot(page, 'copy');
  await button(page, t('common.save')).click();
  await shot(page, 'list-offline');
  await page.context().setOffline(false);
  await button(page, t('rent.list.actionsFor', { name })).click();
  await shot(page, 'menu');
  await button(page, t('rent.actions.delete')).click();
  await shot(page, 'delete');
  await button(page, t('common.cancel')).click();
  await scenarioCard(page, vast).click();
  await shot(page, 'vast-loss');
  await button(page, t('common.back')).click();

  await button(page, t('rent.compare.title')).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(0).click();
  await shot(page, 'choose');
  await button(page, t('rent.compare.go', { count: 2 })).click();
  await shot(page, 'compare');
  await button(page, t('common.back')).click();
  await page.getByRole('checkbox').nth(2).click();
  await button(page, t('rent.compare.go', { count: 3 })).click();
  await page.getByRole('table').last().scrollIntoViewIfNeeded();
  await shot(page, 'compare-vast');
});
