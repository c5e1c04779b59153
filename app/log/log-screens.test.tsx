import type { RecordType } from '@niblick/domain';
import {
  buildClub,
  buildHoles,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
  buildRound,
  repeatValue,
} from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

function openLog(recordType: RecordType) {
  return navigateTo('Tabs', { screen: 'Log', params: { recordType } });
}

describe('practice', () => {
  it('lists a saved session with its cost as typed', async () => {
    await renderApp();
    await openLog('practice');
    await pressButton('Log your first session');

    await enterText('Minutes', '45');
    await enterText('Cost', '12,50');
    await pressButton('Save practice');

    expect(await screen.findByText('45 min · $12.50')).toBeOnTheScreen();
  });

  it('names the range of minutes that are too many', async () => {
    await renderApp();
    await navigateTo('PracticeForm', {});

    await enterText('Minutes', '601');
    await pressButton('Save practice');

    expect(await screen.findByText('Enter whole minutes, from 1 to 600')).toBeOnTheScreen();
  });

  it('starts with the last currency used', async () => {
    await renderApp({ practiceSessions: [buildPracticeSession({ currency: 'SEK' })] });

    await navigateTo('PracticeForm', {});

    expect(await screen.findByLabelText('Currency')).toHaveDisplayValue('SEK');
  });

  it('keeps the typed text when the save fails', async () => {
    const { services } = await renderApp();
    await navigateTo('PracticeForm', {});
    await enterText('Minutes', '45');
    services.databaseFiles.isDiskFull = true;

    await pressButton('Save practice');
    await screen.findByText('That wasn’t saved');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
  });

  it('shows an edit on the detail screen', async () => {
    const session = buildPracticeSession();
    await renderApp({ practiceSessions: [session] });
    await navigateTo('PracticeDetail', { sessionId: session.id });

    await pressButton('Edit');
    await enterText('Minutes', '90');
    await pressButton('Save practice');

    expect(await screen.findByLabelText('Minutes: 90')).toBeOnTheScreen();
  });

  it('removes a deleted session from the list', async () => {
    await renderApp({ practiceSessions: [buildPracticeSession()] });
    await openLog('practice');
    await pressButton(/45 min/);

    await pressButton('Delete session');

    expect(await screen.findByText('No practice yet')).toBeOnTheScreen();
  });
});

describe('clubs', () => {
  it('fills an empty bag with a standard set', async () => {
    await renderApp();
    await openLog('club');

    await pressButton('Add a standard set');

    expect(await screen.findByText('12 of 14')).toBeOnTheScreen();
  });

  it('saves a fifteenth club, with a warning', async () => {
    await renderApp({ clubs: Array.from({ length: 14 }, () => buildClub()) });
    await openLog('club');
    await pressButton('Add a club');

    await enterText('Name', '2 iron');
    await pressButton('Save club');
    await screen.findByText('15 of 14');

    expect(screen.getByText(/That makes 15 clubs in your bag/)).toBeOnTheScreen();
  });

  it('offers no deletion of a club that a round records', async () => {
    const club = buildClub();
    await renderApp({
      clubs: [club],
      rounds: [buildRound({ holes: buildHoles(repeatValue({ teeClubId: club.id }, 18)) })],
    });

    await navigateTo('ClubDetail', { clubId: club.id });
    await screen.findByLabelText('Used off the tee: 1 round');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('retires a club', async () => {
    const club = buildClub();
    await renderApp({ clubs: [club] });
    await navigateTo('ClubDetail', { clubId: club.id });

    await pressButton('Retire club');

    expect(await screen.findByText('Driver · Retired')).toBeOnTheScreen();
  });
});

describe('issues', () => {
  it('adds an issue that has no source round', async () => {
    await renderApp();
    await openLog('issue');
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
});
