import { titleFromFileName } from '../title';

it.each([
  ['The.Last.Ferry.2019.1080p.BluRay.x264-GROUP.mp4', 'The Last Ferry'],
  ['night_shift.MOV', 'Night Shift'],
  ['tears-of-rain-excerpt.mp4', 'Tears of Rain Excerpt'],
  ['Spider-Man.mp4', 'Spider-Man'],
  ['Mr. Nobody (2009) [1080p].mp4', 'Mr. Nobody'],
  ['[Group] Paper Kites [WEB].mp4', 'Paper Kites'],
  ['1917.2019.720p.mp4', '1917'],
  ['Blade.Runner.2049.mp4', 'Blade Runner 2049'],
  ['【字幕组】夜船.mp4', '夜船'],
  ['Wonder Woman 1984.mp4', 'Wonder Woman 1984'],
  ['IMG_2031.MOV', 'IMG 2031'],
  ['The Last Ferry (2019).mp4', 'The Last Ferry'],
  ['The.Last.Ferry.2019.mp4', 'The Last Ferry'],
  ['[REC].mp4', '[REC]'],
])('tidies %s into %s', (fileName, title) => {
  expect(titleFromFileName(fileName)).toBe(title);
});

it('gives capitals to a name that has none', () => {
  expect(titleFromFileName('the-edge-of-the-sea.mp4')).toBe(
    'The Edge of the Sea',
  );
});

it('leaves the capitals of a name that has some', () => {
  expect(titleFromFileName('eXistenZ again.mp4')).toBe('eXistenZ again');
});

it('cuts a title to 80 characters', () => {
  expect(titleFromFileName(`${'A'.repeat(200)}.mp4`)).toHaveLength(80);
});
