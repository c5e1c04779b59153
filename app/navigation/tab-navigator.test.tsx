import { buildIssue, buildPlayedRound } from '@niblick/domain/test/builders';
import { act, screen } from '@testing-library/react-native';

import { countIdleCallbacks, runIdleCallbacks } from '@/test/fake-idle-callbacks';
import { pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

function findHiddenText(text: string) {
  return screen.findByText(text, { includeHiddenElements: true });
}

it('mounts the Log behind Home when the app is idle', async () => {
  await renderApp({ rounds: [buildPlayedRound()] });

  await runIdleCallbacks();

  expect(await findHiddenText('1 round played')).not.toBeVisible();
});

it('updates a hidden tab after a round is deleted', async () => {
  const round = buildPlayedRound();
  await renderApp({ rounds: [round] });
  await runIdleCallbacks();
  await findHiddenText('1 round played');

  await navigateTo('RoundDetail', { roundId: round.id });
  await pressButton('Delete round');

  expect(await findHiddenText('No scores yet')).toBeOnTheScreen();
});

it('keeps the list that was selected before the app became idle', async () => {
  await renderApp();
  await navigateTo('Tabs', { screen: 'Log' });
  await pressControl('tab', 'Clubs');
  await navigateTo('Tabs', { screen: 'Home' });

  await runIdleCallbacks();

  expect(await findHiddenText('0 clubs in the bag')).toBeOnTheScreen();
});

it('updates a hidden tab after the scorecard closes', async () => {
  const round = buildPlayedRound({ totalStrokes: 90 });
  await renderApp({ rounds: [{ ...round, stage: 'booked' }] });
  await runIdleCallbacks();
  await navigateTo('Scorecard', { roundId: round.id });

  await pressButton('Finish');

  expect(await findHiddenText('1 round played')).toBeOnTheScreen();
});

describe('during a local read', () => {
  async function renderHomeDuringRead() {
    const issue = buildIssue();
    const { services } = await renderApp({ issues: [issue], rounds: [buildPlayedRound()] });
    services.databaseFiles.areQueriesHanging = true;
    await navigateTo('IssueDetail', { issueId: issue.id });
    await navigateTo('Tabs', { screen: 'Home' });
  }

  afterEach(() => jest.useRealTimers());

  it('does not mount the Log', async () => {
    await renderHomeDuringRead();

    await runIdleCallbacks();

    expect(screen.queryByText('Rounds', { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    { elapsedMs: 0, expectedCount: 0 },
    { elapsedMs: 50, expectedCount: 1 },
  ])(
    'has $expectedCount idle callbacks after $elapsedMs ms',
    async ({ elapsedMs, expectedCount }) => {
      await renderHomeDuringRead();
      jest.useFakeTimers({ doNotFake: ['requestIdleCallback', 'cancelIdleCallback'] });
      await runIdleCallbacks();

      act(() => jest.advanceTimersByTime(elapsedMs));

      expect(countIdleCallbacks()).toBe(expectedCount);
    },
  );
});
