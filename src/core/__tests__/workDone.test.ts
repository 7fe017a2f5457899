import { screen } from '@testing-library/react-native';

import { numberedLines, storeFilm } from '../../../test/films';
import {
  choose,
  onCommit,
  openApp,
  openFilmHome,
  openPlayer,
  openShadowing,
  phone,
  setUpPhone,
  tap,
  wait,
} from '../../../test/learner';
import { LineRow } from '../../components/lines/LineRow';

/** Each wait holds at most one time update, so that React cannot batch them away. */
async function commitsOver(ms: number, tickMs: number) {
  onCommit.mockClear();
  for (let passedMs = 0; passedMs < ms; passedMs += tickMs) await wait(tickMs);
  return onCommit.mock.calls.length;
}

it.each(['1×', '2×'])(
  'the Player at %s commits at most twice a second',
  async speed => {
    await openPlayer();
    await choose('Subtitles', 'Both');
    await wait(15_000);
    await choose('Speed', speed);
    await wait(1000);

    expect(await commitsOver(10_000, 50)).toBeLessThanOrEqual(20);
  },
);

it('a change of line redraws two rows', async () => {
  const rowProps = () =>
    screen.UNSAFE_getAllByType(LineRow.type).map(row => row.props);
  await openPlayer();
  await tap('Show lines');
  await wait(5000);
  const before = rowProps();

  await wait(2000);

  expect(rowProps().filter(props => !before.includes(props))).toHaveLength(2);
});

it('Shadowing loops with no commit', async () => {
  await openShadowing();
  await wait(1000);
  await wait(1000);

  expect(await commitsOver(3000, 20)).toBe(0);
  expect(phone.practicePlayer.isPlaying).toBe(true);
});

describe('the Library', () => {
  async function queriesFor(filmCount: number) {
    await setUpPhone();
    for (let id = 0; id < filmCount; id++)
      await storeFilm(phone, { id: String(id) });
    phone.database.statements.length = 0;
    await openApp();
    screen.unmount();
    return phone.database.statements;
  }

  it('takes the same queries for 50 films as for one', async () => {
    expect(await queriesFor(50)).toEqual(await queriesFor(1));
  });

  it('reads no cues', async () => {
    expect((await queriesFor(1)).join()).not.toMatch(/"cues"/);
  });
});

it('Sentences mounts only the rows in view, of 16,000', async () => {
  await openFilmHome({
    english: numberedLines(16_000),
    native: null,
    video: { durationMs: 60_000_000 },
  });

  await tap('Sentences');

  expect(screen.getByText('0 of 16,000 mastered')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Line number/).length).toBeLessThan(30);
});
