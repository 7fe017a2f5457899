import { screen } from '@testing-library/react-native';

import {
  addNote,
  openFilmHome,
  openShadowing,
  phone,
  restartApp,
  tap,
  type,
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

  it('a deleted note comes back with Undo', async () => {
    await tap('Delete note');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();

    await tap('Undo');

    expect(screen.getByText('Mind the vowels.')).toBeOnTheScreen();
  });

  it('Undo is offered again if it fails', async () => {
    await tap('Delete note');
    phone.database.failNext(/^insert into "notes"/);
    await tap('Undo');

    await tap('Undo');

    expect(screen.getByText('Mind the vowels.')).toBeOnTheScreen();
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
  await tap('Notes on this line');
  await addNote('A silent gh.');
  await tap('Back');
  await tap('Back');
  await tap('Notes on this line');

  await tap("Go to line: Not until it's light.");

  expect(screen.getByText('Line 2 of 4')).toBeOnTheScreen();
});
