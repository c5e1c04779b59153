import type { HoleScore, Round } from '@niblick/domain';
import {
  buildHoles,
  buildPlayedRound,
  buildRound,
  repeatValue,
} from '@niblick/domain/test/builders';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { FakeDateTimePicker } from '@/test/fake-services';
import { enterText, pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

/** Builds a played round with nine par 3s and then nine par 5s. */
function buildOakHollowRound() {
  const holes = buildHoles([
    ...repeatValue<Partial<HoleScore>>({ par: 3, strokes: 4 }, 9),
    ...repeatValue<Partial<HoleScore>>({ par: 5, strokes: 6 }, 9),
  ]);
  return buildPlayedRound({ course: 'Oak Hollow', holes, courseRating: 71.5, slopeRating: 128 });
}

async function openNewForm(mode: 'book' | 'play' | 'past', rounds: Round[] = []) {
  const app = await renderApp({ rounds });
  await navigateTo('RoundForm', { mode });
  return app;
}

async function openEditForm(round: Round, otherRounds: Round[] = []) {
  await renderApp({ rounds: [round, ...otherRounds] });
  await navigateTo('RoundForm', { mode: 'edit', roundId: round.id });
}

it('does not show a new round as deleted while its defaults load', async () => {
  const { services } = await renderApp();
  services.databaseFiles.areQueriesHanging = true;

  await navigateTo('RoundForm', { mode: 'book' });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('asks for the course', async () => {
  await openNewForm('book');

  await pressButton('Book round');

  expect(await screen.findByText('Enter the course')).toBeOnTheScreen();
});

it('books a round for tomorrow by default', async () => {
  await openNewForm('book');

  await enterText('Course', 'Saltings');
  await pressButton('Book round');

  expect(await screen.findByText('1 day')).toBeOnTheScreen();
});

it.each([
  { mode: 'play', submitLabel: 'Start round' },
  { mode: 'past', submitLabel: 'Enter scores' },
] as const)('opens the scorecard in $mode mode', async ({ mode, submitLabel }) => {
  await openNewForm(mode);

  await enterText('Course', 'Saltings');
  await pressButton(submitLabel);

  expect(await screen.findByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();
});

it('keeps typed text when the user declines to discard it', async () => {
  const { services } = await openNewForm('book');
  services.dialogs.confirm.mockResolvedValue(false);
  await enterText('Course', 'Saltings');

  await pressButton('Close');

  expect(screen.getByLabelText('Course')).toHaveDisplayValue('Saltings');
});

describe('remembered courses', () => {
  it('fills the pars of a course typed in another case, with outer spaces', async () => {
    await openNewForm('book', [buildOakHollowRound()]);

    await enterText('Course', ' oak hollow ');

    expect(await screen.findByLabelText('Hole 1, par 3')).toBeOnTheScreen();
  });

  it('books a course typed in lower case under its known spelling', async () => {
    await openNewForm('book', [buildOakHollowRound()]);

    await enterText('Course', ' oak hollow ');
    await pressButton('Book round');

    expect(await screen.findByRole('button', { name: /1 day/ })).toHaveTextContent(/Oak Hollow/);
  });

  it('fills the rating and slope of a chosen course', async () => {
    await openNewForm('book', [buildOakHollowRound()]);

    await pressControl('radio', 'Oak Hollow');

    expect(await screen.findByText('Rating 71.5 · Slope 128')).toBeOnTheScreen();
  });

  it('drops a remembered rating when the course changes after a par was edited', async () => {
    await openNewForm('book', [buildOakHollowRound()]);
    await pressControl('radio', 'Oak Hollow');
    await pressButton('Hole 1, par 3');

    await enterText('Course', 'Saltings');

    expect(screen.getByText('Optional, for your handicap estimate')).toBeOnTheScreen();
  });

  it('keeps a typed rating when the course changes', async () => {
    await openNewForm('book', [buildOakHollowRound()]);
    await pressControl('radio', 'Oak Hollow');
    await pressButton(/^Course rating and slope/);
    await enterText('Slope', '131');
    await pressButton('Save');

    await enterText('Course', 'Oak Hollow West');

    expect(screen.getByText('Rating 71.5 · Slope 131')).toBeOnTheScreen();
  });

  it('takes the pars of the back nine from a full round', async () => {
    await openNewForm('book', [buildOakHollowRound()]);
    await pressControl('radio', '9 holes');
    await pressControl('radio', 'Back nine');

    await pressControl('radio', 'Oak Hollow');

    expect(await screen.findByText('Par 45')).toBeOnTheScreen();
  });

  it('restores the earlier pars when typing continues past a known course', async () => {
    await openNewForm('book', [buildOakHollowRound()]);
    await pressButton('Hole 1, par 4');
    await enterText('Course', 'Oak Hollow');
    await screen.findByLabelText('Hole 1, par 3');

    await enterText('Course', 'Oak Hollow West');

    expect(await screen.findByLabelText('Hole 1, par 5')).toBeOnTheScreen();
  });
});

describe('packing list', () => {
  it('starts from the previous list, unticked', async () => {
    await openNewForm('book', [buildPlayedRound({ packing: [{ label: 'Flask', done: true }] })]);

    await enterText('Course', 'Saltings');
    await pressButton('Book round');

    expect(await screen.findByRole('checkbox', { name: 'Flask' })).not.toBeChecked();
  });

  it('adds the typed item on Done', async () => {
    await openNewForm('book');
    await pressButton(/^Packing list/);

    await enterText('New item', ' Towel ');
    await pressButton('Done');

    expect(screen.getByText('Balls, Glove, Tees, Rain gear, Towel')).toBeOnTheScreen();
  });

  it('adds each new item of a list typed with commas', async () => {
    await openNewForm('book');
    await pressButton(/^Packing list/);

    await enterText('New item', 'Towel, rain  gear,flask, towel,');
    await pressButton('Add');

    expect(screen.getByText('Balls, Glove, Tees, Rain gear, Towel, Flask')).toBeOnTheScreen();
  });

  it('removes an item', async () => {
    await openNewForm('book');
    await pressButton(/^Packing list/);

    await pressButton('Remove Glove');

    expect(screen.getByText('Balls, Tees, Rain gear')).toBeOnTheScreen();
  });

  it('refuses a duplicate item', async () => {
    await openNewForm('book');
    await pressButton(/^Packing list/);

    await enterText('New item', 'balls');
    await pressButton('Add');

    expect(screen.getByText('That’s already on the list')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('refuses nine holes once the tenth is scored', async () => {
    await openEditForm(
      buildRound({
        holes: buildHoles([...repeatValue({ strokes: 5 }, 10), ...repeatValue({}, 8)]),
      }),
    );

    await pressControl('radio', '9 holes');

    expect(screen.getByText(/scored past the ninth hole/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '18 holes' })).toBeChecked();
  });

  it('keeps the scores when a nine grows to 18 holes', async () => {
    const holes = buildHoles(repeatValue({ strokes: 5 }, 9));
    await openEditForm(buildRound({ teeTime: new Date().toISOString(), holes }));

    await pressControl('radio', '18 holes');
    await pressButton('Save changes');

    expect(await screen.findByText('9 of 18 holes · 45 strokes')).toBeOnTheScreen();
  });

  it('keeps the pars of scored holes when a course is remembered', async () => {
    const round = buildRound({
      course: 'Oak Hollow',
      holes: buildHoles(repeatValue({ strokes: 5 }, 9)),
    });
    await openEditForm(round, [buildOakHollowRound()]);

    await pressControl('radio', '18 holes');

    expect(await screen.findByText('Par 81')).toBeOnTheScreen();
  });

  it('is closed for a played round', async () => {
    await openEditForm(buildPlayedRound());

    expect(await screen.findByText('This round is finished')).toBeOnTheScreen();
  });
});

describe('a round that was booked in another time zone', () => {
  // 08:40 on 13 June in Auckland.
  const round = buildRound({ teeTime: '2099-06-12T20:40:00.000Z', timeZone: 'Pacific/Auckland' });

  it('shows the date and tee time as they were booked', async () => {
    await openEditForm(round);

    expect(await screen.findByLabelText(/^Date: /)).toHaveAccessibleName('Date: Jun 13, 2099');
    expect(screen.getByLabelText(/^Tee time: 8:40\sAM/)).toBeOnTheScreen();
  });

  it('keeps its tee time when it moves to another date', async () => {
    await openEditForm(round);
    await pressButton(/^Date: /);
    const picker = screen.UNSAFE_getByType(FakeDateTimePicker);

    await fireEventAsync(picker, 'change', addDays(picker.props.value, 1));
    await pressButton('Save changes');

    expect(await screen.findByText(/2099/)).toHaveTextContent(/Jun 14, 2099, 8:40\sAM/);
  });
});
