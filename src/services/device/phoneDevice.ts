import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Accelerometer } from 'expo-sensors';
import * as SplashScreen from 'expo-splash-screen';
import {
  AccessibilityInfo,
  AppState,
  Dimensions,
  Linking,
  Platform,
} from 'react-native';

import { logError } from '../../utils/logError';
import { type Device, isTabletSize, type Orientation } from './Device';

const PHONE_LOCKS: Record<Orientation, OrientationLock> = {
  upright: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  free: OrientationLock.DEFAULT,
};

const SENSOR_INTERVAL_MS = 200;
/** In g. A phone that lies flat has none along its length. */
const MIN_UPRIGHT_GRAVITY = 0.4;

export const phoneDevice: Device = {
  system: Platform.OS === 'ios' ? 'ios' : 'android',

  languageTags: () => getLocales().map(locale => locale.languageTag),

  // It rests only in deep sleep, which a phone does not enter while it plays.
  nowMs: () => performance.now(),

  keepAwake(isOn) {
    ignoreRefusal(isOn ? activateKeepAwakeAsync() : deactivateKeepAwake());
  },

  setOrientation(orientation) {
    // By the screen, since split view makes a tablet's window narrow.
    if (!isTabletSize(Dimensions.get('screen'))) {
      ignoreRefusal(lockAsync(PHONE_LOCKS[orientation]));
    } else if (Platform.OS === 'android') {
      // A folding phone may have been locked while it was shut. An iPad is
      // left alone, since there even this lock forbids upside down.
      ignoreRefusal(lockAsync(OrientationLock.DEFAULT));
    }
  },

  // A locked screen reports no change of orientation, so only gravity can tell.
  onHeldUpright(listener) {
    Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y }) => {
      if (Math.abs(y) > Math.max(MIN_UPRIGHT_GRAVITY, 2 * Math.abs(x)))
        listener();
    });
    return () => subscription.remove();
  },

  hapticTick() {
    // Android's own key tick obeys the touch setting and needs no permission.
    ignoreRefusal(
      Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
        : Haptics.selectionAsync(),
    );
  },

  // Queued, or VoiceOver would cut it off to read whatever takes the focus.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),

  openSettings: () => ignoreRefusal(Linking.openSettings()),

  hideSplash: () => SplashScreen.hide(),

  // Android reports its permission dialog and file picker exactly as it does
  // the Home button, so `background` also comes while the app waits for their answer.
  onAppStateChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      listener(
        state === 'active' || state === 'background' ? state : 'inactive',
      );
    });
    return () => subscription.remove();
  },
};

/** Android refuses these while the app has no activity, and nothing is lost. */
function ignoreRefusal(request: Promise<void>): void {
  request.catch(error => logError('A request to the system', error));
}
