import { ask, assign, assignedThread, newAdvisor, say } from '@/dev/consultations';
import { sql } from '@/dev/database';
import type { TestMember } from '@/dev/members';
import { fill, fullSite, seedScenario } from '@/e2e/calculators';
import { cards, holdRequests, messages, transcript } from '@/e2e/consult';
import { expect } from '@/e2e/fixtures';
import { button, choice, field, openTab, sheet } from '@/e2e/locators';
import { closeConsultation } from '@/features/consult/api';
import { tour } from './tour';

const samples = {
  en: {
    advisor: 'Test advisor',
    site: 'Mapo clinic building',
    regions: ['Mapo, Seoul', 'Suwon', 'Daejeon'],
    question: 'Two clinics upstairs, and the owner asks 150 million in key money. Is that too much?',
    other: 'Can a street site live on OTC sales?',
    advice: [
      'I have read your figures. They depend on both clinics staying.',
      'How long is left on the clinic’s own lease?',
    ],
    reply: 'Three years. I will ask to see the contract.',
  },
  ko: {
    advisor: '테스트 약사',
    site: '마포 메디컬 빌딩',
    regions: ['서울 마포구', '수원 영통구', '대전 서구'],
    question: '위층에 의원이 두 곳 있고 권리금은 1억 5천만 원을 부릅니다. 너무 비싼 걸까요?',
    other: '로드숍은 일반약 매출만으로 운영이 될까요?',
    advice: [
      '수치는 잘 봤습니다. 의원 두 곳이 모두 남아 있어야 가능한 숫자예요.',
      '의원 임대차 계약은 얼마나 남았나요?',
    ],
    reply: '3년 남았습니다. 계약서를 보여 달라고 할게요.',
  },
} as const;

/** An answered thread with a scenario, one without an advisor, and a closed one. */
async function seedThreads(member: TestMember, advisor: TestMember, language: keyof typeof samples) {
  const { site, regions, question, other, advice, reply } = samples[language];
  const scenario = await seedScenario(member, { name: site, ...fullSite });
  const closed = await ask(member, {
    region: regions[2],
    site_type: 'hospital_gate',
    budget: 1e11,
    question: other,
  });
  const open = await ask(member, { region: regions[1], site_type: 'street', budget: 0, question: other });
  const answered = await ask(member, { region: regions[0], question, scenario_id: scenario.id });
  for (const id of [closed, answered]) await assign(advisor, id);
  await say(member, closed, reply);
  await sql(`update public.messages set created_at = now() - interval '3 days' where consultation_id = $1`, [
    closed,
  ]);
  await closeConsultation(advisor.client, closed);
  for (const body of advice) await say(advisor, answered, body);
  return { answered, open };
}

tour('consult-ask', async ({ t, language, member, open, shot }) => {
  const { site, regions, question } = samples[language];
  await seedScenario(member, { name: site, ...fullSite });
  await member.client.from('profiles').update({ requested_role: 'advisor' }).eq('id', member.id);
  const page = await open(member);
  await openTab(page, t('shell.tabs.consult'));
  await expect(page.getByText(t('consult.list.empty.member.title'))).toBeVisible();
  await shot(page, 'none');
  await button(page, t('consult.ask.title')).click();
  await button(page, t('consult.ask.send')).click();
  await shot(page, 'errors');
  await fill(page, {
    [t('consult.ask.region')]: regions[0],
    [t('consult.ask.budget')]: '3억',
    [t('consult.ask.question')]: question,
  });
  await choice(page, t('consult.siteTypes.clinic_building')).click();
  await button(page, new RegExp(t('consult.ask.link.choose'))).click();
  await shot(page, 'scenarios');
  await sheet(page).getByRole('radio', { name: site }).click();
  await shot(page, 'filled');
  await page.context().setOffline(true);
  await button(page, t('consult.ask.send')).scrollIntoViewIfNeeded();
  await shot(page, 'offline');
  await page.context().setOffline(false);

  await page.route('**/my_consultations?*', (route) => route.fulfill({ status: 500, json: {} }));
  const fail = await holdRequests(page, '**/my_consultations?*');
  await button(page, t('consult.ask.send')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await shot(page, 'thread-loading');
  fail();
  await expect(page.getByText(t('consult.failed.title'))).toBeVisible();
  await shot(page, 'thread-failed');
  await page.context().setOffline(true);
  await shot(page, 'thread-offline');
  await page.context().setOffline(false);
  await button(page, t('common.back')).click();
  await expect(page.getByText(t('consult.list.stale'))).toBeVisible();
  await shot(page, 'list-failed');
});

tour('consult-member', async ({ t, language, member, open, shot }) => {
  const { site, reply, advisor: name } = samples[language];
  const advisor = await newAdvisor(name);
  const { answered } = await seedThreads(member, advisor, language);
  const page = await open(member);
  await openTab(page, t('shell.tabs.consult'));
  await expect(cards(page)).toHaveCount(3);
  await shot(page, 'list');
  await cards(page).nth(1).click();
  await expect(transcript(page)).toBeVisible();
  await shot(page, 'unassigned');
  await button(page, t('common.back')).click();

  await cards(page).first().click();
  await button(page, new RegExp(site)).click();
  await shot(page, 'figures');
  await button(page, t('common.back')).click();
  await messages(page).last().click();
  await shot(page, 'message');
  await button(page, t('common.dismiss')).click();
  await field(page, t('consult.thread.field')).fill(reply.repeat(100).slice(0, 2012));
  await shot(page, 'too-long');
  await page.context().setOffline(true);
  await field(page, t('consult.thread.field')).fill(reply);
  await button(page, t('consult.thread.send')).click();
  await shot(page, 'offline');
  await closeConsultation(advisor.client, answered);
  await page.context().setOffline(false);
  await expect(page.getByText(t('consult.outgoing.closed'))).toBeVisible();
  await shot(page, 'closed');
});

tour('consult-advisor', async ({ t, language, open, shot }) => {
  const { member, advisor, id } = await assignedThread(60);
  await sql(`update public.consultations set waiting_since = now() - interval '50 hours' where id = $1`, [
    id,
  ]);
  await assign(advisor, (await seedThreads(member, advisor, language)).open);
  const page = await open(advisor);
  await openTab(page, t('shell.tabs.consult'));
  await expect(cards(page).first()).toBeVisible();
  await shot(page, 'list');
  await cards(page).first().click();
  await messages(page).nth(24).scrollIntoViewIfNeeded();
  await expect(button(page, t('consult.thread.toLatest'))).toBeVisible();
  await say(member, id, samples[language].reply);
  await expect(button(page, t('consult.thread.arrived', { count: 1 }))).toBeVisible();
  await shot(page, 'reading-up');
  await button(page, t('consult.thread.showQuestion')).click();
  await shot(page, 'question');
  await button(page, t('common.dismiss')).click();
  await field(page, t('consult.thread.field')).fill(samples[language].advice[1]);
  await button(page, t('consult.close.action')).click();
  await shot(page, 'closing');
  await button(page, t('common.cancel')).click();
  await assign(await newAdvisor(), id);
  await expect(page.getByText(t('consult.gone.title'))).toBeVisible();
  await shot(page, 'gone');
});
