import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Share } from 'react-native';
import { renderAsMember } from '@/dev/renderAsMember';
import { ScenarioMenu } from './list/ScenarioMenu';
import { noFigures } from './rules/figures';
import type { Scenario } from './rules/scenario';

const scenario: Scenario = {
  ...noFigures,
  id: 'a',
  user_id: 'u',
  name: 'Corner site',
  rx_revenue: 60e6,
  margin_pct: 25,
  rent: 7e6,
  source_id: null,
  updated_at: '2027-01-01T00:00:00.000Z',
  deleted_at: null,
  based_on: null,
  sync_state: 'pending',
};

test('a scenario goes to the system’s share sheet as plain text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderAsMember(<ScenarioMenu scenario={scenario} onClose={jest.fn()} />);
  fireEvent.press(await screen.findByText('Share'));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Corner site\n\nMonthly net profit: ₩8,000,000'),
  });
});

test('the system’s Back closes a sheet and goes no further', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderAsMember(<ScenarioMenu scenario={scenario} onClose={onClose} />);
  const handlers = listen.mock.calls.map(([, handler]) => handler as () => boolean);
  act(() => expect(handlers.some((handler) => handler())).toBe(true));
  expect(onClose).toHaveBeenCalledTimes(1);
});
