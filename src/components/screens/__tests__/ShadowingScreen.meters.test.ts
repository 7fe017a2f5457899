import { screen } from '@testing-library/react-native';

import {
  choose,
  drag,
  openShadowing,
  phone,
  recordTake,
  tap,
} from '../../../../test/learner';
import { LINE, room, say } from '../../../../test/speech';
import { FIRST_LINE, OTHER_LINE } from '../../../../test/voices';
import { lengthOf } from '../../../domain/span';

beforeEach(() => openShadowing());

describe('the meters', () => {
  const meters = () =>
    screen
      .queryAllByLabelText(/^(Pace|Rhythm|Melody), /)
      .map(meter => meter.props['aria-label']);
  const FULL = ['Pace, 3 of 3', 'Rhythm, 3 of 3', 'Melody, 3 of 3'];

  it('are full for a take that matches the original', async () => {
    await recordTake(FIRST_LINE);

    expect(meters()).toEqual(FULL);
  });

  it('give other, shorter words 1 for pace', async () => {
    await recordTake(OTHER_LINE);

    expect(meters()).toContain('Pace, 1 of 3');
  });

  it('are full for a copy at 0.75x, even after the speed has changed', async () => {
    await choose('Speed', '0.75×');
    await recordTake(say(LINE, { stretch: 1 / 0.75 }));

    await choose('Speed', '1×');

    expect(meters()).toEqual(FULL);
  });

  it('are full for a copy of a phrase, even after it is cleared', async () => {
    await drag('original', 0.4, 0.95);
    await recordTake(say(LINE.slice(3)));

    await tap('Phrase · tap to clear');

    expect(meters()).toEqual(FULL);
  });

  it("are hidden when the actor's voice cannot be found", async () => {
    phone.state.filmSound = (_, span) => room(lengthOf(span));
    await tap('Back');
    await tap(/^Mind the tide/);

    await recordTake();

    expect(meters()).toEqual([]);
    expect(
      screen.getByText(/^The actor's voice can't be picked out/),
    ).toBeOnTheScreen();
  });

  it('are announced to a screen reader', async () => {
    await recordTake();

    expect(phone.state.announcements).toEqual([
      `${FULL.join('. ')}. That is very close to the actor.`,
    ]);
  });
});
