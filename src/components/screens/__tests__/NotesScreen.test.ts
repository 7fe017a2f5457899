import { screen } from '@testing-library/react-native';

import {
  addLineNote,
  addNote,
  openFilmHome,
  openShadowing,
  phone,
  restartApp,
  tap,
  type,
  wait,
} from '../../../../test/learner';

describe('on the film', () => {
  beforeEach(async () => {
    await openFilmHome();
    await tap('Notes');
    await addNote('Mind the vowels.');
    await tap('Edit note: Mind the vowels.');
  });

  it('an edit is kept across a restart', async () => {
    await type('Note', 'Mind the long vowels.');
    await tap('Save');
    await restartApp();
    await tap(/^Low Tide/);

    await tap('Notes');

    expect(
      screen.getAllByText(/^Mind the/).map(text => text.props.children),
    ).toEqual(['Mind the long vowels.']);
  });

  it.each([
    ['Delete', 'No notes yet'],
    ['Cancel', 'Edit note'],
  ])('deleting asks first, and %s leads to "%s"', async (answer, shown) => {
    await tap('Delete note');

    await tap(answer);

    expect(screen.getByText(shown)).toBeOnTheScreen();
  });

  it('the second half of a double tap on Save hits nothing', async () => {
    await wait(1000);

    await tap('Save');

    expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
  });

  it('the error from a failed save goes once Save has worked', async () => {
    phone.database.failNext(/^insert into "notes"/);
    await tap('Save');

    await tap('Save');

    expect(screen.queryByText(/^That couldn't be saved/)).toBeNull();
  });

  it.each([
    [0, false],
    [5000, true],
    [5001, false],
  ])('%d characters can be saved: %s', async (length, canSave) => {
    await type('Note', 'a'.repeat(length));

    expect(
      screen.getByRole('button', { name: 'Save', disabled: !canSave }),
    ).toBeOnTheScreen();
  });

  it('leaving asks before dropping what was typed', async () => {
    await type('Note', 'Half a thought');

    await tap('Back');
    await tap('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('a failed save leaves the text in the editor', async () => {
    await type('Note', 'Worth keeping');
    phone.database.failNext(/^insert into "notes"/);

    await tap('Save');

    expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Worth keeping');
  });
});

it("a line's note is reached from Sentences, and leads back to its line", async () => {
  await openShadowing();
  await tap('Next line');
  await addLineNote('A silent gh.');
  await tap('Back');
  await tap('Notes on this line');

  await tap("Go to line: Not until it's light.");

  expect(screen.getByText('Line 2 of 4')).toBeOnTheScreen();
});
