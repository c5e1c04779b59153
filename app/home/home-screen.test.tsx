import {
  buildHoles,
  buildIssue,
  buildPlayedRound,
  buildRound,
  repeatValue,
} from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { buildErrorResponse, FakeServer } from '@/test/fake-server';
import { pressButton, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

function getTeeTime(dayOffset: number) {
  return addDays(new Date(), dayOffset).toISOString();
}

it('invites a new golfer to book a round', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Book your first round' })).toBeOnTheScreen();
});

it('counts down to the earliest booked round', async () => {
  await renderApp({
    rounds: [buildRound({ teeTime: getTeeTime(20) }), buildRound({ teeTime: getTeeTime(10) })],
  });

  expect(await screen.findByText('10 days')).toBeOnTheScreen();
});

it('offers to start a round on its day', async () => {
  await renderApp({ rounds: [buildRound({ teeTime: getTeeTime(0) })] });

  expect(await screen.findByRole('button', { name: 'Start round' })).toBeOnTheScreen();
});

it('offers to resume a round that has a score', async () => {
  const holes = buildHoles([{ strokes: 5 }, ...repeatValue({}, 17)]);

  await renderApp({ rounds: [buildRound({ teeTime: getTeeTime(0), holes })] });

  expect(await screen.findByRole('button', { name: 'Resume round' })).toBeOnTheScreen();
});

it('asks about an unfinished round from an earlier day', async () => {
  await renderApp({ rounds: [buildRound({ teeTime: getTeeTime(-2) })] });

  expect(await screen.findByText('Did you play Heron Marsh?')).toBeOnTheScreen();
});

it('deletes an unfinished round from its prompt', async () => {
  await renderApp({ rounds: [buildRound({ teeTime: getTeeTime(-2) })] });

  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Book your first round' })).toBeOnTheScreen();
});

it('leaves overcome issues out', async () => {
  await renderApp({
    issues: [buildIssue({ title: 'Slice' }), buildIssue({ title: 'Shanks', stage: 'overcome' })],
  });

  await screen.findByText('Slice');

  expect(screen.queryByText('Shanks')).toBeNull();
});

it('flags an average that includes a doubled nine', async () => {
  await renderApp({
    rounds: [
      buildPlayedRound({ totalStrokes: 90 }),
      buildPlayedRound({ holeCount: 9, totalStrokes: 44, totalPutts: 18 }),
    ],
  });

  expect(await screen.findByLabelText('2-round avg: 89.0*')).toBeOnTheScreen();
});

it('shows the played round with the latest tee time', async () => {
  await renderApp({
    rounds: [
      buildPlayedRound({ course: 'Saltings', teeTime: getTeeTime(-1) }),
      buildPlayedRound({ course: 'Oak Hollow', teeTime: getTeeTime(-5) }),
    ],
  });

  expect(await screen.findByText('Saltings')).toBeOnTheScreen();
});

it('explains the empty log when the first sync fails', async () => {
  const server = new FakeServer();
  server.setRoute('POST /sync', () => buildErrorResponse(500, 'internal_error'));

  await renderApp({ server, rounds: [buildPlayedRound()] });

  expect(screen.getByText('Waiting to sync · Your log hasn’t downloaded yet')).toBeOnTheScreen();
});

describe('when the database cannot commit', () => {
  async function tickGloveOnFullDisk() {
    const { services } = await renderApp({ rounds: [buildRound({ teeTime: getTeeTime(3) })] });
    services.databaseFiles.isDiskFull = true;
    await pressControl('checkbox', 'Glove');
  }

  it('says that the tick was not saved', async () => {
    await tickGloveOnFullDisk();

    expect(await screen.findByText('That wasn’t saved')).toBeOnTheScreen();
  });

  it('leaves the item unticked', async () => {
    await tickGloveOnFullDisk();
    await screen.findByText('That wasn’t saved');

    expect(screen.getByRole('checkbox', { name: 'Glove' })).not.toBeChecked();
  });
});
