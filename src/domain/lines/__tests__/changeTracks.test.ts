import { numberedLines } from '../../../../test/films';
import { AS_WRITTEN } from '../../subtitles/timing';
import {
  adjustTracks,
  changeTracks,
  manualTimingChange,
} from '../changeTracks';
import { NO_TRACKS, type SubtitleTrack, type SubtitleTracks } from '../tracks';
import { trackOf } from './trackOf';

const shifted = (offsetMs: number) => ({ rate: 1, offsetMs });
const fileOf = (id: string, lateBy: number, count = 30) =>
  trackOf(id, numberedLines(count, { lateBy }));
const added = (english: SubtitleTrack, native: SubtitleTrack) =>
  changeTracks(NO_TRACKS, { english, native });

describe('when the English file, which is 7 s late, is moved into step,', () => {
  const nativeAfter = (tracks: SubtitleTracks) =>
    adjustTracks(tracks, 'english', manualTimingChange(shifted(-6900))).native
      .timing;

  it('a native file with the same times moves with it', () => {
    expect(nativeAfter(added(fileOf('en', 7), fileOf('es', 7)))).toEqual(
      shifted(-6900),
    );
  });

  it('a native file that was right all along is as it was written', () => {
    expect(nativeAfter(added(fileOf('en', 7), fileOf('es', 0)))).toEqual(
      AS_WRITTEN,
    );
  });

  it('a native file too short to match stays where it is', () => {
    expect(nativeAfter(added(fileOf('en', 7, 7), fileOf('es', 0, 7)))).toEqual(
      AS_WRITTEN,
    );
  });

  it("a native timing of the learner's own is kept", () => {
    const tracks = adjustTracks(
      added(fileOf('en', 7), fileOf('es', 7)),
      'native',
      manualTimingChange(shifted(500)),
    );

    expect(nativeAfter(tracks)).toEqual(shifted(500));
  });
});

describe('a file that replaces one shifted by hand', () => {
  const before = {
    english: { ...fileOf('old', 2), ...manualTimingChange(shifted(-2000)) },
    native: null,
  };

  it('keeps the shift if it has the same times', () => {
    const { english } = changeTracks(before, { english: fileOf('new', 2) });

    expect(english).toMatchObject({
      timing: shifted(-2000),
      syncStatus: 'manual',
    });
  });

  it('is fitted afresh if it has other times', () => {
    const { english } = changeTracks(before, { english: fileOf('new', 0) });

    expect(english).toMatchObject({
      timing: AS_WRITTEN,
      syncStatus: 'pending',
    });
  });
});

it('leaves the native track where it was when the English one is removed', () => {
  const before = added(fileOf('en', 0), fileOf('es', 7));

  expect(changeTracks(before, { english: null }).native.timing).toEqual(
    shifted(-7000),
  );
});
