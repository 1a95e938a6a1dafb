import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { TextInput } from 'react-native';
import { create } from 'zustand';
import { renderAsMember } from '@/dev/renderAsMember';
import { sampleMessage, sampleThread } from '@/dev/sampleThread';
import { useMember } from '@/hooks/useMember';
import { Conversation } from './ThreadScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const upTo = (last_number: number) => ({
  last_number,
  messages: Array.from({ length: last_number }, (_, index) => sampleMessage(index + 1)),
});

/** Shows a thread, and returns what changes it as a poll would. */
async function openThread() {
  const usePolled = create(() => sampleThread(upTo(2)));
  function Polled() {
    return <Conversation thread={{ ...usePolled(), user_id: useMember().id }} stale={false} />;
  }
  await renderAsMember(<Polled />);
  await screen.findByText('Message 2');
  return usePolled.setState;
}

const field = () => screen.getByLabelText('Message');

test('Send queues the text once, and the keyboard goes on in a new, empty field', async () => {
  jest.spyOn(TextInput.prototype, 'isFocused').mockReturnValue(true);
  await openThread();
  const used = field();
  fireEvent.changeText(used, '안녕하세요');
  await act(async () => {
    fireEvent.press(screen.getByLabelText('Send'));
    // The keyboard commits its last syllable before the screen has been drawn again.
    fireEvent.changeText(used, '안녕하세요');
    fireEvent.press(screen.getByLabelText('Send'));
  });

  expect(screen.getAllByText('안녕하세요')).toHaveLength(1);
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(used).not.toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('');
  expect(field()).toHaveProp('autoFocus', true);
  await act(async () => fireEvent.changeText(field(), '네'));
  expect(field()).toHaveDisplayValue('네');
});

test('a message waits below while the reader is further up', async () => {
  const poll = await openThread();
  const scrollTo = (y: number) =>
    fireEvent.scroll(screen.getByTestId('transcript'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 3000 },
        layoutMeasurement: { height: 600 },
      },
    });
  scrollTo(500);
  act(() => poll(upTo(3)));
  expect(screen.getByText('1 new message')).toBeOnTheScreen();
  expect(screen.queryByText('Message 3')).toBeNull();
  scrollTo(0);
  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});

test('a long press offers to copy a message', async () => {
  await openThread();
  fireEvent(screen.getByText('Message 1'), 'longPress');
  fireEvent.press(await screen.findByText('Copy'));
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('the field locks when the thread is closed', async () => {
  const poll = await openThread();
  act(() => poll({ status: 'closed' }));
  expect(field()).toBeDisabled();
});
