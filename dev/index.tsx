import '../src/core/polyfills';

import { registerRootComponent } from 'expo';

import { App } from '../src/core/App';
import { openPhoneDatabase } from '../src/services/database/openPhoneDatabase';
import { createRepository } from '../src/services/database/repository';
import { createPhonePreferences } from '../src/services/preferences';
import type { Services } from '../src/services/Services';
import { addSampleFilm } from './sample/addSampleFilm';
import { createPreviewAudio } from './standIns/previewAudio';
import { previewDevice } from './standIns/previewDevice';
import { createPreviewFiles } from './standIns/previewFiles';
import { previewVideo } from './standIns/previewVideo';

const SAMPLE_ADDED = 'sampleAdded';

const isEmpty = new URLSearchParams(location.search).has('empty');
const library = isEmpty ? 'empty' : 'sample';

async function start(): Promise<void> {
  const services: Services = {
    device: previewDevice,
    files: await createPreviewFiles(library),
    repository: createRepository(() => openPhoneDatabase(`${library}.db`)),
    preferences: createPhonePreferences(`${library}.settings`),
    video: previewVideo,
    ...createPreviewAudio(),
  };
  if (!isEmpty && !localStorage.getItem(SAMPLE_ADDED)) {
    await addSampleFilm(services);
    localStorage.setItem(SAMPLE_ADDED, 'yes');
  }
  registerRootComponent(() => <App services={services} />);
}

void start();
