import type { Page } from '@playwright/test';
import {
  COUNT_ERROR_STATUS,
  COUNT_FUNCTION,
  type CountErrorCode,
  type CountErrorReply,
  type CountReply,
  type Detection,
} from '@/supabase/functions/count-pills/contract';

/** A reply, one of the function's errors, no answer at all, or a connection that breaks. */
export type Answer = CountReply | CountErrorCode | 'silence' | 'dropped';

/** The reply of a counter that finds exactly these pills. */
export const fixedReply = (pills: Omit<Detection, 'score'>[], rest?: Partial<CountReply>): CountReply => ({
  detections: pills.map((pill) => ({ score: 0.9, ...pill })),
  doubts: [],
  warnings: [],
  ...rest,
});

/**
 * Stands in for `count-pills` with fixed output: each request gets the next answer, and the last one
 * repeats. It answers inside the test's browser, so there is no function that could be deployed.
 */
export async function doubleCounter(page: Page, ...answers: Answer[]) {
  const requests: { mode: string | null; jpeg: Buffer }[] = [];
  await page.route(`**/functions/v1/${COUNT_FUNCTION}*`, async (route) => {
    const request = route.request();
    const answer = answers[requests.length] ?? answers.at(-1);
    requests.push({
      mode: new URL(request.url()).searchParams.get('mode'),
      jpeg: request.postDataBuffer() ?? Buffer.alloc(0),
    });

    if (answer === 'silence') return;
    if (answer === 'dropped') return route.abort();
    if (typeof answer !== 'string') return route.fulfill({ json: answer });
    const json: CountErrorReply = { error: answer, message: 'From the test double.' };
    return route.fulfill({ status: COUNT_ERROR_STATUS[answer], json });
  });
  return requests;
}
