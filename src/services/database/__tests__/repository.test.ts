import { FILM_MS, storeFilm } from '../../../../test/films';
import { createPhone } from '../../../../test/phone';
import { newViewing } from '../../../domain/laps/viewing';
import { listFilms, updateFilm } from '../films';
import {
  insertLap,
  listLaps,
  listLatestSessions,
  updateViewing,
} from '../laps';
import { readTracks } from '../subtitles';

const NOW = '2027-01-01T00:00:00.000Z';

async function openWithFilm(film?: Parameters<typeof storeFilm>[1]) {
  const phone = await createPhone();
  await storeFilm(phone, film);
  const { repository } = phone.services;
  const [session] = await repository.read(listLatestSessions);
  return { ...repository, session };
}

it('holds one lap for a session that is counted twice', async () => {
  const { read, write, session } = await openWithFilm();

  await write(db => insertLap(db, session, NOW));
  await write(db => insertLap(db, session, NOW));

  expect(await read(listLaps)).toEqual([{ filmId: 'film', stages: [1] }]);
});

it('keeps a counted session frozen against a late save', async () => {
  const { read, write, session } = await openWithFilm();
  await write(db => insertLap(db, session, NOW));

  await write(db => updateViewing(db, newViewing(session, FILM_MS)));

  expect(await read(listLatestSessions)).toMatchObject([{ status: 'counted' }]);
});

it('refuses a lap whose session does not exist', async () => {
  const { write, session } = await openWithFilm();

  const writing = write(db =>
    insertLap(db, { ...session, id: 'unknown' }, NOW),
  );

  await expect(writing).rejects.toMatchObject({
    cause: { message: 'FOREIGN KEY constraint failed' },
  });
});

it('does not let a failing write undo one that overlaps it', async () => {
  const { read, write } = await openWithFilm();

  await Promise.allSettled([
    write(async db => {
      await updateFilm(db, 'film', { speed: 2 });
      throw new Error('Cut off.');
    }),
    write(db => updateFilm(db, 'film', { title: 'Kept' })),
  ]);

  expect(await read(listFilms)).toMatchObject([{ title: 'Kept', speed: 1 }]);
});

it.each(['1984', 'null', `'); drop table cues; -- "\\ 🎬`])(
  'keeps the cue %s as text',
  async text => {
    const { read } = await openWithFilm({ english: [[1, 2, text]] });
    const [film] = await read(listFilms);

    const { english } = await read(db => readTracks(db, film));

    expect(english.cues).toEqual([{ startMs: 1000, endMs: 2000, text }]);
  },
);
