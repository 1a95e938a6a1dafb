import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { TestMember } from '@/dev/members';
import { upsertScenario } from '@/features/rent/api';
import { noFigures } from '@/features/rent/rules/figures';
import type { ScenarioRow } from '@/features/rent/rules/scenario';
import { field } from './locators';

/** Types into fields by their labels. */
export async function fill(scope: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

export const syrup = (page: Page, index = 0) => page.getByTestId('syrup').nth(index);

export const scenarioCard = (page: Page, name: string) =>
  page.getByTestId('scenario').filter({ has: page.getByText(name, { exact: true }) });

/** A site with every input filled in. Its net is 8,840,000. */
export const fullSite = {
  rx_revenue: 82e6,
  otc_revenue: 14e6,
  margin_pct: 24.5,
  rent: 4.5e6,
  maintenance: 600e3,
  labor: 5.2e6,
  other: 1.4e6,
  deposit: 100e6,
  key_money: 150e6,
  amort_months: 60,
  loan_amount: 120e6,
  loan_rate_pct: 4.8,
};

/** Puts a scenario on the server, as another device would. */
export const seedScenario = (member: TestMember, row: Partial<ScenarioRow> & { name: string }) =>
  upsertScenario(member.client, {
    ...noFigures,
    id: randomUUID(),
    user_id: member.id,
    source_id: null,
    updated_at: new Date().toISOString(),
    deleted_at: null,
    ...row,
  });
