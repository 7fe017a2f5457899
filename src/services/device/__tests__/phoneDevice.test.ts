import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Accelerometer } from 'expo-sensors';
import { AppState, Dimensions, Platform } from 'react-native';

import type { PhoneSystem } from '../../../domain/films/video';
import { phoneDevice } from '../phoneDevice';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'zh-Hant-TW', languageCode: 'zh' },
    { languageTag: 'en-GB', languageCode: 'en' },
  ],
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
}));

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

function hold(system: PhoneSystem, width = 390, height = 844) {
  jest.replaceProperty(Platform, 'OS', system);
  const screen = { width, height, scale: 2, fontScale: 1 };
  // As narrow as in split view.
  Dimensions.set({ screen, window: { ...screen, width: 320 } });
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

it('lists whole language tags, the favourite first', () => {
  expect(phoneDevice.languageTags()).toEqual(['zh-Hant-TW', 'en-GB']);
});

it('counts 500 ms as 500 ms though the clock is put back an hour', () => {
  jest.useFakeTimers();
  const startMs = phoneDevice.nowMs();

  jest.setSystemTime(Date.now() - 3_600_000);
  jest.advanceTimersByTime(500);

  expect(phoneDevice.nowMs() - startMs).toBe(500);
});

it('keeps the screen awake until told not to', () => {
  phoneDevice.keepAwake(true);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  phoneDevice.keepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

// PORTRAIT and ALL include upside down, which an iPhone with a notch rejects.
it.each([
  ['upright', OrientationLock.PORTRAIT_UP],
  ['landscape', OrientationLock.LANDSCAPE],
  ['free', OrientationLock.DEFAULT],
] as const)('makes a phone on its side %s', (orientation, lock) => {
  hold('ios', 844, 390);

  phoneDevice.setOrientation(orientation);

  expect(lockAsync).toHaveBeenCalledWith(lock);
});

it('never locks an iPad', () => {
  hold('ios', 744, 1133);

  phoneDevice.setOrientation('upright');

  expect(lockAsync).not.toHaveBeenCalled();
});

it('frees an Android screen that is 600 dp wide', () => {
  hold('android', 600, 960);

  phoneDevice.setOrientation('upright');

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.DEFAULT);
});

it('ticks on Android without the vibrator, whose permission is blocked', () => {
  hold('android');

  phoneDevice.hapticTick();

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(
    'virtual-key',
  );
  expect(Haptics.selectionAsync).not.toHaveBeenCalled();
});

it('ticks on iOS as a picker does', () => {
  hold('ios');

  phoneDevice.hapticTick();

  expect(Haptics.selectionAsync).toHaveBeenCalled();
});

it.each([
  ['upright', { x: 0.1, y: -0.8 }, 1],
  ['on its side', { x: 0.9, y: 0.1 }, 0],
  ['flat', { x: 0, y: 0.1 }, 0],
])(
  'reports a phone that is %s as upright so many times',
  (_, gravity, times) => {
    const listener = jest.fn();
    phoneDevice.onHeldUpright(listener);

    jest.mocked(Accelerometer.addListener).mock.calls[0][0](gravity);

    expect(listener).toHaveBeenCalledTimes(times);
  },
);

it("reports the app's state until told to stop", () => {
  const remove = jest.fn();
  const listen = jest.spyOn(AppState, 'addEventListener');
  listen.mockReturnValue({ remove });
  const heard: string[] = [];

  const stop = phoneDevice.onAppStateChange(appState => heard.push(appState));
  const [[, change]] = listen.mock.calls;
  change('inactive');
  change('background');
  change('active');
  stop();

  expect(heard).toEqual(['inactive', 'background', 'active']);
  expect(remove).toHaveBeenCalled();
});
