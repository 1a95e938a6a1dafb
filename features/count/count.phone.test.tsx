import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, PermissionStatus } from 'expo-camera';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fixedReply } from '@/dev/countDouble';
import { cachedPhoto, photoFiles } from '@/dev/photoModules';
import { renderAsMember } from '@/dev/renderAsMember';
import { CountScreen, ResultScreen } from '.';
import { preparePhoto } from './photo/preparePhoto';
import { useJob } from './useJob';

const mockInvoke = jest.fn();
jest.mock('@/lib/supabase', () => ({ supabase: () => ({ functions: { invoke: mockInvoke } }) }));
jest.mock('expo-camera', () => jest.requireActual('@/dev/photoModules').camera);
jest.mock('expo-file-system', () => jest.requireActual('@/dev/photoModules').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('@/dev/photoModules').manipulator);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => undefined),
}));

const { GRANTED, DENIED, UNDETERMINED } = PermissionStatus;
const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = jest.mocked(Camera);

function setPermission(status: PermissionStatus, canAskAgain = true) {
  const permission = { status, granted: status === GRANTED, canAskAgain, expires: 'never' as const };
  getCameraPermissionsAsync.mockResolvedValue(permission);
  return permission;
}

/** Both screens on one route: the result takes over once there is a photo. */
function Screens() {
  return useJob((job) => Boolean(job.shot ?? job.trays[0])) ? <ResultScreen /> : <CountScreen />;
}

async function startCamera() {
  await renderAsMember(<Screens />);
  fireEvent(await findCamera(), 'cameraReady');
  await waitFor(() => expect(screen.getByLabelText('Capture')).toBeEnabled());
}

const findCamera = () => screen.findByTestId('camera', { includeHiddenElements: true });
const pills = [100, 300, 500].map((x) => ({ x, y: 400, w: 90, h: 90, kind: 'whole' as const }));

beforeEach(() => {
  jest.clearAllMocks();
  photoFiles.clear();
  setPermission(GRANTED);
  jest.spyOn(router, 'navigate').mockImplementation();
  mockInvoke.mockResolvedValue({ data: fixedReply(pills), response: { status: 200 } });
});

test('check 9: with the camera denied, "Open settings" opens them, and the camera starts on return', async () => {
  setPermission(DENIED, false);
  await renderAsMember(<Screens />);
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Allow camera')).toBeNull();

  act(() => focusManager.setFocused(false));
  setPermission(GRANTED);
  act(() => focusManager.setFocused(true));
  expect(await findCamera()).toBeTruthy();
});

test('the system is asked once, and again only when the user wants it', async () => {
  setPermission(UNDETERMINED);
  requestCameraPermissionsAsync
    .mockImplementationOnce(async () => setPermission(DENIED))
    .mockImplementationOnce(async () => setPermission(GRANTED));
  await renderAsMember(<Screens />);
  const allow = await screen.findByText('Allow camera');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  fireEvent.press(allow);
  expect(await findCamera()).toBeTruthy();
});

test('the torch goes on and off', async () => {
  await startCamera();
  fireEvent.press(screen.getByLabelText('Turn the torch on'));
  expect(await findCamera()).toHaveProp('enableTorch', true);
  fireEvent.press(screen.getByLabelText('Turn the torch off'));
  expect(await findCamera()).toHaveProp('enableTorch', false);
});

test('a photo goes out at 1,600 px and leaves no file, and a tap on a pill removes its marker', async () => {
  await startCamera();
  fireEvent.press(screen.getByLabelText('Capture'));
  const photo = await screen.findByLabelText('Photo of the tray with 3 markers');
  const [name, { body }] = mockInvoke.mock.calls[0];
  expect([name, ...new Uint16Array(body)]).toEqual(['count-pills?mode=half', 1200, 1600]);
  expect(photoFiles.size).toBe(0);

  fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('none');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('photo-tap'), [{ x: 50 + 300 / 4, y: 400 / 4 }]),
  );
  expect(await screen.findByLabelText('Whole 2')).toBeTruthy();
});

test('a screen reader’s double tap on the photo opens the totals, and each new total is spoken', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [cachedPhoto(800, 600)] });
  await startCamera();
  fireEvent.press(screen.getByLabelText('Choose a photo'));
  fireEvent(await screen.findByLabelText('Photo of the tray with 3 markers'), 'accessibilityAction');
  fireEvent.press(await screen.findByLabelText('Half: one more'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3.5 tablet units');
});

test('a photo whose size was reported from before its EXIF turn still ends at 1,600 px', async () => {
  const { photo } = await preparePhoto({ ...cachedPhoto(3000, 4000), width: 4000, height: 3000 });
  expect(photo).toMatchObject({ width: 1200, height: 1600 });
});

test('a small photo is not enlarged, and one outside the cache is not deleted', async () => {
  const own = { uri: 'file:///pictures/tray.jpg', width: 800, height: 600 };
  photoFiles.set(own.uri, own);
  expect((await preparePhoto(own)).photo).toMatchObject({ width: 800, height: 600 });
  expect([...photoFiles.keys()]).toEqual([own.uri]);
});

test('the copy of a file that is no photo is deleted too', async () => {
  await expect(preparePhoto(cachedPhoto(0, 0))).rejects.toThrow();
  expect(photoFiles.size).toBe(0);
});
