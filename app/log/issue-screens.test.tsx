import { buildIssue, buildPlayedRound, buildPracticeSession } from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

function openList() {
  return navigateTo('Tabs', { screen: 'Log', params: { recordType: 'issue' } });
}

it('adds an issue that has no source round', async () => {
  await renderApp();
  await openList();
  await pressButton('Add one yourself');

  await enterText('What do you want to beat?', 'Thin chips');
  await pressButton('Save issue');

  expect(await screen.findByRole('button', { name: /Thin chips/ })).toBeOnTheScreen();
});

it('opens the round that an issue came from', async () => {
  const round = buildPlayedRound({ course: 'Oak Hollow' });
  const issue = buildIssue({ sourceRoundId: round.id });
  await renderApp({ rounds: [round], issues: [issue] });
  await navigateTo('IssueDetail', { issueId: issue.id });

  await pressButton(/Oak Hollow/);

  expect(await screen.findByRole('button', { name: 'Delete round' })).toBeOnTheScreen();
});

it('reopens a practised issue as in practice', async () => {
  const issue = buildIssue({ stage: 'overcome' });
  await renderApp({
    issues: [issue],
    practiceSessions: [buildPracticeSession({ issueId: issue.id })],
  });
  await navigateTo('IssueDetail', { issueId: issue.id });

  await pressButton('Reopen');

  expect(await screen.findByLabelText('Stage: In practice')).toBeOnTheScreen();
});

it('says that a missing issue is no longer available', async () => {
  await renderApp();

  await navigateTo('IssueDetail', { issueId: buildIssue().id });

  expect(await screen.findByText('This issue is no longer available')).toBeOnTheScreen();
});
