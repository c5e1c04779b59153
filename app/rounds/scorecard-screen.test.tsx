import type { HoleScore, Round } from '@niblick/domain';
import {
  buildClub,
  buildHoles,
  buildPlayedRound,
  buildRound,
  repeatValue,
  type TestRecords,
} from '@niblick/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { setIsCountingPutts } from '@/lib/scorecard-settings';
import { pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

const BOGEY = { strokes: 5, putts: 2 };

/** Builds nine par 4s, of which the first have `scores`. */
function buildNine(scores: Partial<HoleScore>[] = [], overrides: Partial<Round> = {}) {
  const holes = buildHoles([...scores, ...repeatValue({}, 9 - scores.length)]);
  return buildRound({ teeTime: new Date().toISOString(), holes, ...overrides });
}

async function openScorecard(round: Round, { rounds = [], ...records }: TestRecords = {}) {
  const app = await renderApp({ rounds: [round, ...rounds], ...records });
  await navigateTo('Scorecard', { roundId: round.id });
  await findStepper('Strokes');
  return app;
}

function findStepper(name: string) {
  return screen.findByRole('adjustable', { name });
}

function findHoleTab(name: string) {
  return screen.findByRole('tab', { name });
}

beforeEach(() => setIsCountingPutts(true));

describe('suggestions', () => {
  it('suggests par and two putts without a history', async () => {
    await openScorecard(buildNine());

    expect(screen.getByRole('button', { name: 'Save 4, 2 putts' })).toBeOnTheScreen();
  });

  it('suggests a bogey to a golfer who usually makes one', async () => {
    await openScorecard(buildNine(), { rounds: [buildPlayedRound({ totalStrokes: 90 })] });

    expect(await findStepper('Strokes')).toHaveAccessibilityValue({ text: '5, suggested' });
  });

  it('records only the strokes when their number is pressed', async () => {
    await openScorecard(buildNine());

    await pressControl('adjustable', 'Strokes');

    expect(await findHoleTab('Hole 1, par 4, score 4')).toBeOnTheScreen();
  });

  it('records nothing when another hole is selected', async () => {
    await openScorecard(buildNine());

    await pressControl('tab', /^Hole 2,/);

    expect(await findHoleTab('Hole 1, par 4, not scored')).not.toBeSelected();
  });

  it('records both suggestions on Save', async () => {
    await openScorecard(buildNine());

    await pressButton('Save 4, 2 putts');

    expect(await findHoleTab('Hole 1, par 4, score 4, putts 2')).toBeOnTheScreen();
  });

  it('records only one hole on a double tap of Save', async () => {
    await openScorecard(buildNine());
    const button = screen.getByRole('button', { name: 'Save 4, 2 putts' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await findHoleTab('Hole 2, par 4, not scored')).toBeSelected();
  });
});

describe('steppers', () => {
  it('counts every tap that arrives before a render', async () => {
    await openScorecard(buildNine());
    const button = screen.getByRole('button', { name: 'Increase strokes' });

    await act(async () => {
      for (let count = 0; count < 5; count += 1) fireEvent.press(button);
    });

    expect(await findHoleTab('Hole 1, par 4, score 9')).toBeOnTheScreen();
  });

  it('lowers the putts with the strokes', async () => {
    await openScorecard(buildNine([{ strokes: 3, putts: 3 }]));
    await pressButton('Previous hole');

    await pressButton('Decrease strokes');

    expect(await findHoleTab('Hole 1, par 4, score 2, putts 2')).toBeOnTheScreen();
  });

  it('responds to the increment action of a screen reader', async () => {
    await openScorecard(buildNine());
    const stepper = await findStepper('Strokes');

    await act(async () =>
      fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(await findHoleTab('Hole 1, par 4, score 5')).toBeOnTheScreen();
  });

  it('reverts a tap that cannot be stored, and says so', async () => {
    const { services } = await openScorecard(buildNine());
    services.databaseFiles.isDiskFull = true;

    await pressButton('Increase strokes');

    expect(await screen.findByText('That wasn’t saved')).toBeOnTheScreen();
    expect(await findHoleTab('Hole 1, par 4, not scored')).toBeOnTheScreen();
  });

  it('records no putts when Count putts is off', async () => {
    await openScorecard(buildNine());
    await pressButton('Round options');
    fireEvent(screen.getByLabelText('Count putts'), 'valueChange', false);
    await pressButton('Dismiss');

    await pressButton('Save 4');

    expect(await findHoleTab('Hole 1, par 4, score 4')).toBeOnTheScreen();
  });
});

describe('holes', () => {
  it('numbers the back nine from 10', async () => {
    await openScorecard(buildNine([], { firstHoleNumber: 10 }));

    expect(screen.getByRole('heading', { name: 'Hole 10' })).toBeOnTheScreen();
  });

  it('returns to a skipped hole after the last one is saved', async () => {
    await openScorecard(buildNine([BOGEY, BOGEY]));
    await pressControl('tab', /^Hole 9,/);

    await pressButton('Save 4, 2 putts');

    expect(screen.getByRole('heading', { name: 'Hole 3' })).toBeOnTheScreen();
  });

  it('clears a hole', async () => {
    await openScorecard(buildNine([BOGEY]));
    await pressButton('Previous hole');

    await pressButton('Clear hole');

    expect(await findHoleTab('Hole 1, par 4, not scored')).toBeOnTheScreen();
  });

  it('selects the ninth hole when the round shrinks under a later one', async () => {
    await openScorecard(buildRound({ teeTime: new Date().toISOString() }));
    await pressControl('tab', /^Hole 12,/);

    await pressButton('Round options');
    await pressButton(/^Edit round/);
    await pressControl('radio', '9 holes');
    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Hole 9' })).toBeOnTheScreen();
  });

  it('changes the par of a hole', async () => {
    await openScorecard(buildNine());

    await pressButton('Par 4, change');
    await pressControl('radio', 'Par 3');

    expect(await findHoleTab('Hole 1, par 3, not scored')).toBeOnTheScreen();
  });
});

describe('tee clubs', () => {
  it('records the tee club without recording a score', async () => {
    await openScorecard(buildNine(), { clubs: [buildClub({ name: 'Driver' })] });

    await pressControl('radio', 'Driver');

    expect(screen.getByRole('radio', { name: 'Driver' })).toBeChecked();
    expect(await findHoleTab('Hole 1, par 4, not scored')).toBeOnTheScreen();
  });

  it('does not offer a retired club', async () => {
    await openScorecard(buildNine(), { clubs: [buildClub({ name: 'Old driver', active: false })] });

    expect(screen.queryByRole('radio', { name: 'Old driver' })).toBeNull();
  });

  it('adds a standard set when there are no clubs', async () => {
    await openScorecard(buildNine());

    await pressButton('Add standard clubs');

    expect(await screen.findByRole('radio', { name: '3 wood' })).toBeOnTheScreen();
  });
});

describe('ending a round', () => {
  it('disables Finish while a hole has no strokes', async () => {
    await openScorecard(buildNine(repeatValue(BOGEY, 8)));

    await pressButton('Whole card');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('explains why Finish is disabled', async () => {
    await openScorecard(buildNine(repeatValue(BOGEY, 8)));

    await pressButton('Whole card');

    expect(screen.getByText(/^Score every hole, or end early/)).toBeOnTheScreen();
  });

  it('opens the recap on Finish', async () => {
    await openScorecard(buildNine(repeatValue(BOGEY, 9)));

    await pressButton('Finish');

    expect(await screen.findByLabelText('Total 45, +9')).toBeOnTheScreen();
  });

  it('does not offer End early before a hole is scored', async () => {
    await openScorecard(buildNine());

    await pressButton('Round options');

    expect(screen.queryByText('End early')).toBeNull();
  });

  it('shows the hole count of a round that ended early', async () => {
    await openScorecard(buildNine([BOGEY, BOGEY]));

    await pressButton('Round options');
    await pressButton(/^End early/);

    expect(await screen.findByText(/^2 of 9 holes played/)).toBeOnTheScreen();
  });

  it('stays on the scorecard when End early is cancelled', async () => {
    const { services } = await openScorecard(buildNine([BOGEY]));
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Round options');
    await pressButton(/^End early/);

    expect(screen.getByText('In play · +1 through 1')).toBeOnTheScreen();
  });

  it('does not offer to clear the only score of a played round', async () => {
    await openScorecard(buildNine([BOGEY], { stage: 'played' }));

    expect(screen.queryByRole('button', { name: 'Clear hole' })).toBeNull();
  });
});

describe('correcting a played round', () => {
  it('offers to save the suggested putts of a hole that is added', async () => {
    await openScorecard(buildNine([BOGEY], { stage: 'played' }));
    await pressControl('tab', /^Hole 2,/);

    await pressButton('Increase strokes');

    expect(screen.getByRole('button', { name: 'Save 6, 2 putts' })).toBeOnTheScreen();
  });

  it('asks for no putts when the round has none', async () => {
    await openScorecard(buildNine([{ strokes: 5 }], { stage: 'played' }));

    await pressButton('Increase strokes');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});
