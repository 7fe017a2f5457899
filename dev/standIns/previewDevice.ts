import type { Device } from '../../src/services/device/Device';
import { phoneDevice } from '../../src/services/device/phoneDevice';

const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.ariaLive = 'polite';

export const previewDevice: Device = {
  ...phoneDevice,
  // Chromium decodes much the same sound as Android. `?ios` shows an iPhone's choices.
  system: new URLSearchParams(location.search).has('ios') ? 'ios' : 'android',

  // Turns the desktop frame, if there is one, as the lock turns a phone.
  setOrientation(orientation) {
    const turned = parent.document.querySelector<HTMLInputElement>(
      'main:not(:has(#tablet:checked)) #turned',
    );
    if (turned && orientation !== 'free') {
      turned.checked = orientation === 'landscape';
    }
  },

  // The frame is upright as soon as the lock has turned it.
  onHeldUpright(listener) {
    const timer = setInterval(
      () => innerHeight > innerWidth && listener(),
      200,
    );
    return () => clearInterval(timer);
  },

  announce(message) {
    liveRegion.ariaLabel = message;
  },

  openSettings() {
    alert("Allow the microphone in the browser's settings for this site.");
  },
};
