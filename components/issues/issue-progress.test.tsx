import { buildIssue, buildPlayedRound, type TestRecords } from '@niblick/domain/test/builders';
import { buildPuttingHistory } from '@niblick/domain/test/history-builders';
import { screen } from '@testing-library/react-native';

import { navigateTo, renderApp } from '@/test/render-app';

describe('on the issue screen', () => {
  async function renderIssue(puttsBefore: number[], puttsSince: number[]) {
    const issue = buildIssue({ stage: 'in_practice' });
    await renderApp(buildPuttingHistory(puttsBefore, puttsSince, issue));
    await navigateTo('IssueDetail', { issueId: issue.id });
  }

  it('compares the averages before and since practice', async () => {
    await renderIssue([41, 43], [39, 40]);

    expect(await screen.findByLabelText('6.0 before practice, 3.5 since')).toBeOnTheScreen();
  });

  it('counts the rounds on each side', async () => {
    await renderIssue([41, 42, 43], [39, 40]);

    expect(await screen.findByText('3 rounds before, 2 since')).toBeOnTheScreen();
  });

  it('withholds the average since practice after one round', async () => {
    await renderIssue([42], [36]);

    expect(await screen.findByLabelText('6.0 before practice')).toBeOnTheScreen();
  });

  it.each([
    [[42], [39, 40], 'It’s getting better, after 45 min of practice and 60 balls.'],
    [[42], [43, 44], 'No better yet, after 45 min of practice and 60 balls.'],
    [[42], [36], 'Too early to say. Play 1 more round with putts counted to find out.'],
    [[], [36, 36], /nothing to compare with/],
  ])('describes putts of %j before and %j since', async (puttsBefore, puttsSince, expectedText) => {
    await renderIssue(puttsBefore, puttsSince);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('suggests Mark overcome after three better rounds', async () => {
    await renderIssue([42], [39, 40, 38]);

    expect(await screen.findByText(/Time to mark it overcome/)).toBeOnTheScreen();
  });
});

describe('on the screen of an overcome issue', () => {
  const issue = buildIssue({ stage: 'overcome', overcomeAt: new Date().toISOString() });

  async function renderIssue(records: TestRecords) {
    await renderApp(records);
    await navigateTo('IssueDetail', { issueId: issue.id });
  }

  it('asks in the past tense', async () => {
    await renderIssue({ issues: [issue] });

    expect(await screen.findByRole('heading', { name: 'Did it work?' })).toBeOnTheScreen();
  });

  it.each([
    [[42], [39, 40], 'You beat it with 45 min of practice and 60 balls.'],
    [[42], [36], 'You beat it with 45 min of practice and 60 balls.'],
    [[42], [43, 44], /^You beat it .* reopen it if it’s back\.$/],
    [[42], [42, 42], /^You beat it .* reopen it if it’s back\.$/],
  ])('describes putts of %j before and %j since', async (puttsBefore, puttsSince, expectedText) => {
    await renderIssue(buildPuttingHistory(puttsBefore, puttsSince, issue));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not ask for a first practice session', async () => {
    await renderIssue({ issues: [issue] });

    expect(await screen.findByText('You beat it without logging any practice.')).toBeOnTheScreen();
  });
});

describe('on Home', () => {
  it('shows the direction beside an active issue', async () => {
    await renderApp(buildPuttingHistory([42], [39, 40]));

    expect(await screen.findByText('Better')).toBeOnTheScreen();
  });
});

describe('on the recap', () => {
  async function renderRecap(totalPutts: number | null) {
    const history = buildPuttingHistory([42], []);
    const round = buildPlayedRound({ teeTime: new Date().toISOString(), totalPutts });
    await renderApp({ ...history, rounds: [...history.rounds, round] });
    await navigateTo('Recap', { roundId: round.id });
  }

  it('shows how an active issue went in the round', async () => {
    await renderRecap(44);

    expect(await screen.findByText('Worse')).toBeOnTheScreen();
  });

  it('names the missing data when the round has no measure', async () => {
    await renderRecap(null);

    expect(await screen.findByText('Needs a complete round with putts counted')).toBeOnTheScreen();
  });

  it('counts the round’s three-putts', async () => {
    await renderRecap(40);

    expect(await screen.findByLabelText(/^Three-putts: 4\./)).toBeOnTheScreen();
  });
});
