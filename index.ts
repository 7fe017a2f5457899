import './src/core/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/core/App';
import { phoneDecodeAudio } from './src/services/audio/phoneDecodeAudio';
import { createPhoneRecorder } from './src/services/audio/phoneRecorder';
import { createPhoneTakePlayer } from './src/services/audio/phoneTakePlayer';
import { openPhoneDatabase } from './src/services/database/openPhoneDatabase';
import { createRepository } from './src/services/database/repository';
import { phoneDevice } from './src/services/device/phoneDevice';
import { phoneFiles } from './src/services/files/phoneFiles';
import { phoneVideo } from './src/services/player/phoneVideo';
import { createPhonePreferences } from './src/services/preferences';
import type { Services } from './src/services/Services';

const services: Services = {
  device: phoneDevice,
  files: phoneFiles,
  repository: createRepository(() => openPhoneDatabase('hundredfold.db')),
  preferences: createPhonePreferences('settings'),
  video: phoneVideo,
  recorder: createPhoneRecorder(),
  takePlayer: createPhoneTakePlayer(),
  decodeAudio: phoneDecodeAudio,
};

registerRootComponent(() => createElement(App, { services }));
