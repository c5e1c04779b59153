import { getWeek, toCalendarDate } from '@niblick/domain';
import {
  buildHoles,
  buildPracticeSession,
  buildRound,
  repeatValue,
  type TestRecords,
} from '@niblick/domain/test/builders';
import { buildDailyRounds } from '@niblick/domain/test/history-builders';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { navigateTo, renderApp } from '@/test/render-app';

const TODAY = toCalendarDate(new Date());

async function renderStats(records: TestRecords) {
  await renderApp(records);
  await navigateTo('Tabs', { screen: 'Stats' });
  await screen.findByLabelText('Previous week');
  for (const container of screen.queryAllByTestId('chart-container')) {
    fireEvent(container, 'layout', { nativeEvent: { layout: { width: 350 } } });
  }
}

function buildRatedRounds(scores: number[]) {
  return buildDailyRounds(
    scores.map((totalStrokes) => ({ totalStrokes, courseRating: 72, slopeRating: 113 })),
  );
}

describe('rounds', () => {
  it('shows the empty state without a played round', async () => {
    await renderStats({ rounds: [buildRound()] });

    expect(screen.getByText('No scores yet')).toBeOnTheScreen();
  });

  it('charts only the last 10 rounds', async () => {
    await renderStats({ rounds: buildRatedRounds([80, 81, 82, 83, 84, 85, 86, 87, 88, 89, 90]) });

    expect(
      screen.getByLabelText(
        'Strokes per round, oldest first: 81, 82, 83, 84, 85, 86, 87, 88, 89, 90',
      ),
    ).toBeOnTheScreen();
  });

  it('doubles and marks a nine-hole round', async () => {
    await renderStats({ rounds: buildDailyRounds([{ holeCount: 9, totalStrokes: 44 }]) });

    expect(screen.getByLabelText('Strokes per round, oldest first: 88*')).toBeOnTheScreen();
  });

  it('includes a round that ended early in the par averages', async () => {
    const holes = buildHoles([...repeatValue({ strokes: 8 }, 9), ...repeatValue({}, 9)]);

    await renderStats({ rounds: buildDailyRounds([{ totalStrokes: 90 }, { holes }]) });

    expect(screen.getByLabelText('Par 4s: 6.0')).toBeOnTheScreen();
  });

  it('excludes an unfinished round from the par averages', async () => {
    await renderStats({
      rounds: buildDailyRounds([{ totalStrokes: 90 }, { totalStrokes: 126, stage: 'booked' }]),
    });

    expect(screen.getByLabelText('Par 4s: 5.0')).toBeOnTheScreen();
  });

  it('excludes a round without putts from the putts line', async () => {
    await renderStats({
      rounds: buildDailyRounds([38, null, 33].map((totalPutts) => ({ totalPutts }))),
    });

    expect(screen.getByLabelText('Putts per round, oldest first: 38, 33')).toBeOnTheScreen();
  });

  it('shows greens in regulation', async () => {
    await renderStats({ rounds: buildDailyRounds([{ totalStrokes: 81, totalPutts: 36 }]) });

    expect(screen.getByLabelText(/^Greens in regulation: 50%/)).toBeOnTheScreen();
  });
});

describe('weekly practice', () => {
  it('shows totals without a played round', async () => {
    await renderStats({
      practiceSessions: [50, 70].map((balls) => buildPracticeSession({ date: TODAY, balls })),
    });

    expect(screen.getByLabelText('Balls: 120')).toBeOnTheScreen();
  });

  it('shows one cost per currency', async () => {
    await renderStats({
      practiceSessions: ['USD', 'EUR'].map((currency) =>
        buildPracticeSession({ date: TODAY, currency }),
      ),
    });

    expect(screen.getAllByLabelText(/^Cost in (USD|EUR): /)).toHaveLength(2);
  });

  it('steps back no further than the first session', async () => {
    await renderStats({
      practiceSessions: [buildPracticeSession({ date: getWeek(TODAY, -1).endDate })],
    });

    await userEvent.press(screen.getByLabelText('Previous week'));
    await screen.findByLabelText('Balls: 60');

    expect(screen.getByLabelText('Previous week')).toBeDisabled();
  });

  it('lists a Monday and the following Sunday as one week', async () => {
    await renderStats({
      practiceSessions: ['2025-12-29', '2026-01-04'].map((date) => buildPracticeSession({ date })),
    });

    await userEvent.press(screen.getByLabelText('This week, choose a week'));

    expect(await screen.findByText('2 sessions')).toBeOnTheScreen();
  });
});

describe('handicap estimate', () => {
  it('says how many rated rounds are missing', async () => {
    await renderStats({ rounds: buildRatedRounds([90]) });

    expect(screen.getByText('2 rounds to go')).toBeOnTheScreen();
  });

  it('shows a value below zero with a plus sign', async () => {
    await renderStats({ rounds: buildRatedRounds([71, 74, 75]) });

    expect(screen.getByText('+3.0')).toBeOnTheScreen();
  });

  it('uses rated rounds that are older than 20 unrated ones', async () => {
    const rated = repeatValue({ totalStrokes: 90, courseRating: 72, slopeRating: 113 }, 3);

    await renderStats({ rounds: buildDailyRounds([...rated, ...repeatValue({}, 20)]) });

    expect(screen.getByText('16.0')).toBeOnTheScreen();
  });

  it('opens its method with one tap', async () => {
    await renderStats({ rounds: buildRatedRounds([90, 88, 92]) });

    await userEvent.press(screen.getByText('How it’s worked out'));

    expect(
      await screen.findByText('With 3 differentials, take the lowest, then subtract 2.0.'),
    ).toBeOnTheScreen();
  });
});
