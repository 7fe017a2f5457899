import { fireEvent, screen } from '@testing-library/react-native';

import { ENGLISH, SPANISH, srt } from '../films';
import {
  addLineNote,
  control,
  openEmptyLibrary,
  openShadowing,
  phone,
  pick,
  recordTake,
  tap,
} from '../learner';
import { makeVideo } from '../makeVideo';

const MATROSKA = new Uint8Array([
  0x1a, 0x45, 0xdf, 0xa3, 1, 0, 0, 0, 0, 0, 0, 0,
]);

it('1. shows the empty state and "Add film" on first launch', async () => {
  await openEmptyLibrary();

  expect(screen.getByText(/Bring your own film/)).toBeOnTheScreen();
  expect(control('Add film')).toBeEnabled();
});

it('2. rejects an .mkv file with the format message, and creates no film', async () => {
  await openEmptyLibrary();
  await tap('Add film');

  await pick('Choose video', 'Low.Tide.mkv', MATROSKA);

  expect(
    screen.getByText(
      "This format can't be played on this device. Use MP4 or MOV (H.264/HEVC).",
    ),
  ).toBeOnTheScreen();
  expect(control('Save')).toBeDisabled();
  expect(phone.database.count('films')).toBe(0);
  expect(phone.files.paths()).toEqual([]);
});

it('3. disables only stage 2, with a reason, for a film with only English subtitles', async () => {
  await openEmptyLibrary();
  await tap('Add film');
  await pick('Choose video', 'Low.Tide.mp4', await makeVideo());
  await pick('Choose English subtitles', 'Low.Tide.srt', srt(ENGLISH));

  await tap('Save');

  expect(control(/^Stage 2/)).toBeDisabled();
  expect(
    screen.getByText('Stage 2 needs subtitles in your language.'),
  ).toBeOnTheScreen();
  for (const stage of [1, 3, 4, 5]) {
    expect(control(new RegExp(`^Stage ${stage}`))).toBeEnabled();
  }
});

it('9. pairs lines by time when the native file has an extra first cue', async () => {
  await openEmptyLibrary();
  await tap('Add film');
  await pick('Choose video', 'Low.Tide.mp4', await makeVideo());
  await pick('Choose English subtitles', 'en.srt', srt(ENGLISH));
  await pick(
    'Choose subtitles in my language',
    'es.srt',
    srt([[0, 1, 'Marea baja'], ...SPANISH]),
  );
  await tap('Save');

  await tap('Sentences');

  expect(screen.getByText('Marea baja')).toBeOnTheScreen();
  expect(
    control('Is the bridge open? ¿Está abierto el puente? New'),
  ).toBeOnTheScreen();
  expect(
    control("Not until it's light. No hasta que amanezca. New"),
  ).toBeOnTheScreen();
  expect(control('Then we walk. Entonces caminamos. New')).toBeOnTheScreen();
  expect(control('Mind the tide. Cuidado con la marea. New')).toBeOnTheScreen();
});

it('12. deletes a film with its recordings and notes, leaving the Library empty', async () => {
  await openShadowing();
  await recordTake();
  await addLineNote('Rises at the end.');
  for (let depth = 3; depth > 0; depth--) await tap('Back');

  fireEvent(control(/^Low Tide/), 'longPress');
  await tap('Delete');
  expect(screen.getByText(/0 laps, 1 take and 1 note/)).toBeOnTheScreen();
  await tap('Delete');

  expect(screen.getByText(/Bring your own film/)).toBeOnTheScreen();
  expect(phone.files.paths()).toEqual([]);
  for (const table of [
    'takes',
    'notes',
    'sounds',
    'lines',
    'cues',
    'lap_sessions',
  ]) {
    expect([table, phone.database.count(table)]).toEqual([table, 0]);
  }
});
