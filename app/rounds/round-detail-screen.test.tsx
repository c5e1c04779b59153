import type { Issue, Round } from '@niblick/domain';
import { buildIssue, buildPlayedRound, buildRound } from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { enterText, pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

function buildBookedRound() {
  return buildRound({ teeTime: addDays(new Date(), 12).toISOString() });
}

async function openRound(round: Round, issues: Issue[] = []) {
  const app = await renderApp({ rounds: [round], issues });
  await navigateTo('RoundDetail', { roundId: round.id });
  await screen.findByText('Delete round');
  return app;
}

function openRoundWithIssue() {
  const round = buildPlayedRound();
  return openRound(round, [buildIssue({ title: 'Lag putting', sourceRoundId: round.id })]);
}

it('says when the round no longer exists', async () => {
  await renderApp();

  await navigateTo('RoundDetail', { roundId: buildRound().id });

  expect(await screen.findByText('This round is no longer available')).toBeOnTheScreen();
});

describe('a booked round', () => {
  it('shows the countdown', async () => {
    await openRound(buildBookedRound());

    expect(screen.getByText('12 days')).toBeOnTheScreen();
  });

  it('ticks a packing item', async () => {
    await openRound(buildBookedRound());

    await pressControl('checkbox', 'Glove');

    expect(screen.getByRole('checkbox', { name: 'Glove' })).toBeChecked();
  });

  it('shows no progress while it asks about starting before its day', async () => {
    const { services } = await openRound(buildBookedRound());
    services.dialogs.confirm.mockReturnValue(new Promise(() => undefined));

    await pressButton('Start round');

    expect(screen.getByRole('button', { name: 'Start round' })).not.toBeBusy();
  });

  it('moves to today when it is started before its day', async () => {
    await openRound(buildBookedRound());

    await pressButton('Start round');
    await pressButton('Close');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });
});

describe('rating and slope', () => {
  it('accepts a rating typed with a decimal comma', async () => {
    await openRound(buildPlayedRound());
    await pressButton(/^Course rating and slope/);

    await enterText('Course rating', '71,5');
    await enterText('Slope', '128');
    await pressButton('Save');

    expect(await screen.findByText('Rating 71.5 · Slope 128')).toBeOnTheScreen();
  });

  it('refuses a slope out of range', async () => {
    await openRound(buildPlayedRound());
    await pressButton(/^Course rating and slope/);

    await enterText('Slope', '12');
    await pressButton('Save');

    expect(await screen.findByText('Enter a slope from 55 to 155')).toBeOnTheScreen();
  });

  it('is not offered for nine holes', async () => {
    await openRound(buildPlayedRound({ holeCount: 9, totalStrokes: 45, totalPutts: 18 }));

    expect(screen.queryByText('Course rating and slope')).toBeNull();
  });
});

describe('deletion', () => {
  it('keeps the issues when the user chooses to', async () => {
    const { services } = await openRoundWithIssue();
    services.dialogs.choose.mockResolvedValue('keep');

    await pressButton('Delete round');

    await screen.findByLabelText('Settings');
    expect(await screen.findByText('Lag putting')).toBeOnTheScreen();
  });

  it('deletes the issues when the user chooses to', async () => {
    const { services } = await openRoundWithIssue();
    services.dialogs.choose.mockResolvedValue('delete');

    await pressButton('Delete round');

    await screen.findByRole('button', { name: 'Book your first round' });
    expect(screen.queryByText('Lag putting')).toBeNull();
  });

  it('keeps the round when the user cancels', async () => {
    const { services } = await openRoundWithIssue();
    services.dialogs.choose.mockResolvedValue(null);

    await pressButton('Delete round');

    expect(screen.getByLabelText('Total 90, +18')).toBeOnTheScreen();
  });
});
