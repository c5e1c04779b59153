import type { Round } from '@niblick/domain';
import {
  buildClub,
  buildHoles,
  buildIssue,
  buildPlayedRound,
  repeatValue,
  type TestRecords,
} from '@niblick/domain/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

async function openRecap(
  round: Round = buildPlayedRound({ totalPutts: 40 }),
  records: TestRecords = {},
) {
  const app = await renderApp({ rounds: [round], ...records });
  await navigateTo('Recap', { roundId: round.id });
  await screen.findByText('Where the strokes went');
  return app;
}

it('totals each nine and the round', async () => {
  const holes = buildHoles([...repeatValue({ strokes: 5 }, 9), ...repeatValue({ strokes: 4 }, 9)]);

  await openRecap(buildPlayedRound({ holes }));

  expect(screen.getByLabelText('Out: 45')).toBeOnTheScreen();
  expect(screen.getByLabelText('In: 36')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total 81, +9')).toBeOnTheScreen();
});

it('shows each loss with its holes, numbered as on the course', async () => {
  const driver = buildClub();
  const holes = buildHoles([
    { strokes: 5, putts: 3 },
    { strokes: 6, putts: 2, teeClubId: driver.id },
    { strokes: 5, putts: 2 },
    { strokes: 6, putts: 2 },
    ...repeatValue({ strokes: 4, putts: 2 }, 5),
  ]);

  await openRecap(buildPlayedRound({ holeCount: 9, firstHoleNumber: 10, holes }), {
    clubs: [driver],
  });

  expect(screen.getByLabelText('Putting: 1 stroke. Hole 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Off the tee: 2 strokes. Hole 11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Elsewhere: 3 strokes. Holes 12, 13')).toBeOnTheScreen();
});

describe('proposal', () => {
  it('changes the title with the category', async () => {
    await openRecap();

    await pressControl('radio', 'Approach');

    expect(screen.getByLabelText('Take this to practice')).toHaveDisplayValue('Hit more greens');
  });

  it('keeps a typed title when the category changes', async () => {
    await openRecap();
    await enterText('Take this to practice', 'Thin wedges');

    await pressControl('radio', 'Approach');

    expect(screen.getByLabelText('Take this to practice')).toHaveDisplayValue('Thin wedges');
  });

  it('creates the issue with the typed title', async () => {
    await openRecap();
    await enterText('Take this to practice', 'Lag putting');

    await pressButton('Create issue');

    expect(await screen.findByRole('button', { name: /Lag putting/ })).toBeOnTheScreen();
  });

  it('asks for a title', async () => {
    await openRecap();
    await enterText('Take this to practice', ' ');

    await pressButton('Create issue');

    expect(await screen.findByText('Name the issue')).toBeOnTheScreen();
  });

  it('lets the golfer keep working on an open issue of the category', async () => {
    await openRecap(undefined, {
      issues: [buildIssue({ title: 'Lag putting', category: 'putting' })],
    });

    await pressButton(/Keep working on it/);

    expect(screen.getByText('Taken to practice')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark reviewed' })).toBeOnTheScreen();
  });

  it('does not mention an issue that was overcome', async () => {
    await openRecap(undefined, {
      issues: [buildIssue({ category: 'putting', stage: 'overcome' })],
    });

    expect(screen.queryByText(/Already open/)).toBeNull();
  });

  it('follows a corrected score', async () => {
    await openRecap(buildPlayedRound({ totalPutts: 37 }));

    await pressButton('Correct');
    await pressButton(/^Hole 1,/);
    await pressButton('Decrease putts');
    await pressButton('Done');

    expect(await screen.findByDisplayValue('Save more pars')).toBeOnTheScreen();
  });
});

describe('review', () => {
  it('earns 10 points after Skip and Mark reviewed', async () => {
    const { server, credentials } = await openRecap();

    await pressButton('Skip');
    await pressButton('Mark reviewed');

    await waitFor(() => expect(server.api.getPoints(credentials.profile.id)).toBe(260));
  });
});

describe('after a reviewed 90 is corrected to 88', () => {
  async function correctReviewedRound() {
    const app = await openRecap(buildPlayedRound({ totalStrokes: 90, stage: 'reviewed' }));
    await pressButton('Correct');
    await pressButton(/^Hole 7,/);
    await pressButton('Decrease strokes');
    await pressButton('Decrease strokes');
    await pressButton('Done');
    return app;
  }

  it('shows 88 on the recap', async () => {
    await correctReviewedRound();

    expect(await screen.findByLabelText('Total 88, +16')).toBeOnTheScreen();
  });

  it('stays reviewed', async () => {
    await correctReviewedRound();

    await screen.findByText('Where the strokes went');
    expect(screen.queryByRole('button', { name: 'Mark reviewed' })).toBeNull();
  });

  it.each([
    ['Home', /^Best: 88/],
    ['Stats', /^1st: 88/],
  ] as const)('shows 88 on %s', async (tabName, expectedLabel) => {
    await correctReviewedRound();

    await pressButton('Back');
    await navigateTo('Tabs', { screen: tabName });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
