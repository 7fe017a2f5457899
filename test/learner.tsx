import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { App } from '../src/core/App';
import { ANALYSIS_RATE } from '../src/domain/speech/speech';
import { type FilmOptions, storeFilm } from './films';
import { createPhone, type Phone } from './phone';
import { FIRST_LINE } from './voices';

type Name = string | RegExp;

const FRAME_MS = 100;
const DRAG_WIDTH = 1000;

/** The phone in the learner's hand. */
export let phone: Phone;
/** Called at each React commit. */
export const onCommit = jest.fn();

export async function setUpPhone(options?: Parameters<typeof createPhone>[0]) {
  phone = await createPhone(options);
  resize(390, 844);
}

export function resize(width: number, height: number) {
  const size = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export async function openApp() {
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={phone.services} />
    </Profiler>,
  );
  await wait(0);
}

export async function restartApp() {
  phone.kill();
  screen.unmount();
  await openApp();
}

export async function openEmptyLibrary(
  options?: Parameters<typeof createPhone>[0],
) {
  await setUpPhone(options);
  await openApp();
}

export async function openFilmHome(
  options: FilmOptions & Parameters<typeof createPhone>[0] = {},
) {
  await setUpPhone(options);
  await storeFilm(phone, options);
  await openApp();
  await tap(/^Low Tide/);
}

export async function openPlayer(options?: Parameters<typeof openFilmHome>[0]) {
  await openFilmHome(options);
  await tap('Start lap');
}

export async function openShadowing(
  options?: Parameters<typeof openFilmHome>[0],
) {
  await openFilmHome(options);
  await tap('Sentences');
  await tap(/^Is the bridge open/);
}

/** Lets time pass, and then whatever the new screen has started. */
export async function wait(ms: number) {
  await act(() => phone.advance(ms));
  await act(() => phone.advance(0));
}

export function control(name: Name) {
  return screen.getByRole(/^(button|radio|switch)$/, { name });
}

export async function tap(name: Name) {
  fireEvent.press(control(name));
  await wait(FRAME_MS);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(0);
}

/** Opens a chip's sheet and picks from it. */
export async function choose(setting: string, choice: Name) {
  await tap(new RegExp(`^${setting}, `));
  await tap(choice);
}

export async function pick(button: Name, fileName: string, bytes: Uint8Array) {
  phone.files.offer(fileName, bytes);
  await tap(button);
}

/** Drags between two shares of an area's width, and lifts the finger. */
export async function drag(testID: string, from: number, to: number) {
  await layOut(testID);
  act(() =>
    fireGestureHandler(getByGestureTestId(`${testID}-drag`), [
      { state: State.BEGAN, x: from * DRAG_WIDTH },
      { state: State.ACTIVE, x: to * DRAG_WIDTH },
      { state: State.END, x: to * DRAG_WIDTH },
    ]),
  );
  await wait(FRAME_MS);
}

export async function layOut(testID: string) {
  const layout = { width: DRAG_WIDTH, height: 44 };
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout } });
  await wait(0);
}

/** Records a take, and stops the original that then plays by itself. */
export async function recordTake(voice = FIRST_LINE) {
  phone.state.voice = voice;
  await tap('Record');
  await wait((1000 * voice.length) / ANALYSIS_RATE + 200);
  await tap('Stop');
  if (phone.practicePlayer.isPlaying) await tap('Play original');
  await wait(300);
}

export async function addNote(text: string) {
  await tap('Add note');
  await type('Note', text);
  await tap('Save');
}

/** Makes one of the file store's calls answer late, as it does for a large film. */
export function slowDown(call: 'importFile' | 'list' | 'open', ms: number) {
  const atOnce = phone.files[call] as (...args: unknown[]) => Promise<never>;
  phone.files[call] = async (...args: unknown[]) => {
    await new Promise(resolve => setTimeout(resolve, ms));
    return atOnce(...args);
  };
}

/** Adds a line's first note from Shadowing, and comes back to it. */
export async function addLineNote(text: string) {
  await tap('Notes on this line');
  await type('Note', text);
  await tap('Save');
}
