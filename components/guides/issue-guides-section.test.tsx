import { buildIssue, buildPlayedRound } from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

const ISSUE = buildIssue({ title: 'Three-putts', category: 'putting' });

it('lists the matching guides with the open ones first', async () => {
  await renderApp({ issues: [ISSUE] });

  await navigateTo('IssueDetail', { issueId: ISSUE.id });

  const rows = await screen.findAllByLabelText(/, Putting, /);
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'The ladder drill, Putting, Free',
    'The gate drill, Putting, Free',
    'Around the clock, Putting, Locked, 50 points',
  ]);
});

it('presets the practice form with the drill and the issue', async () => {
  await renderApp({ issues: [ISSUE] });
  await navigateTo('IssueDetail', { issueId: ISSUE.id });
  await pressButton('The ladder drill, Putting, Free');
  await screen.findByText('The written guide to The ladder drill.');

  await pressButton(/10 min · 30 balls/);

  expect(await screen.findByRole('radio', { name: 'Three-putts' })).toBeChecked();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('10');
  expect(screen.getByLabelText(/^Balls/)).toHaveDisplayValue('30');
});

it('adds nothing to the issue screen when the catalogue cannot load', async () => {
  const { server } = await renderApp({ issues: [ISSUE] });
  server.isReachable = false;

  await navigateTo('IssueDetail', { issueId: ISSUE.id });

  await screen.findByText('No practice logged for this yet.');
  expect(screen.queryByText(/guide|offline/i)).toBeNull();
});

it('appears on the recap once the issue is created', async () => {
  const round = buildPlayedRound({ totalPutts: 42 });
  await renderApp({ rounds: [round] });
  await navigateTo('Recap', { roundId: round.id });

  await pressButton('Create issue');

  expect(await screen.findByText('The ladder drill')).toBeOnTheScreen();
});
