import type { PracticeSession } from '@niblick/domain';
import { buildIssue, buildPracticeSession } from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { enterText, pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

// Jest's default fontScale is 2, at which the form hides its presets.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

function openList() {
  return navigateTo('Tabs', { screen: 'Log', params: { recordType: 'practice' } });
}

it('lists a saved session with its cost as typed', async () => {
  await renderApp();
  await openList();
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

  expect(await screen.findByRole('button', { name: 'Currency: SEK' })).toBeOnTheScreen();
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
  await openList();
  await pressButton(/45 min/);

  await pressButton('Delete session');

  expect(await screen.findByText('No practice yet')).toBeOnTheScreen();
});

it('takes the minutes and balls from their presets', async () => {
  await renderApp();
  await openList();
  await pressButton('Log your first session');

  await pressControl('radio', '60 minutes');
  await pressControl('radio', '50 balls');
  await pressButton('Save practice');

  expect(await screen.findByText('1 h · 50 balls')).toBeOnTheScreen();
});

describe('currency', () => {
  async function openCurrencySheet() {
    await renderApp();
    await navigateTo('PracticeForm', {});
    await pressButton(/^Currency/);
  }

  it('takes a listed currency', async () => {
    await openCurrencySheet();

    await pressControl('radio', 'EUR');

    expect(screen.getByRole('button', { name: 'Currency: EUR' })).toBeOnTheScreen();
  });

  it('takes a code typed in lower case', async () => {
    await openCurrencySheet();

    await enterText('Another currency', ' chf ');
    await pressButton('Use');

    expect(await screen.findByRole('button', { name: 'Currency: CHF' })).toBeOnTheScreen();
  });

  it('refuses text that is not a code', async () => {
    await openCurrencySheet();

    await enterText('Another currency', 'francs');
    await pressButton('Use');

    expect(await screen.findByText('Use three letters, like USD')).toBeOnTheScreen();
  });
});

describe('an issue in practice', () => {
  const issue = buildIssue({ stage: 'in_practice' });

  async function openLinkedSession(otherSessions: PracticeSession[] = []) {
    const session = buildPracticeSession({ issueId: issue.id });
    await renderApp({ issues: [issue], practiceSessions: [session, ...otherSessions] });
    await navigateTo('IssueDetail', { issueId: issue.id });
    await navigateTo('PracticeDetail', { sessionId: session.id });
  }

  it('returns to found when its only session is deleted', async () => {
    await openLinkedSession();

    await pressButton('Delete session');

    expect(await screen.findByLabelText('Stage: Found')).toBeOnTheScreen();
  });

  it('returns to found when its only session is unlinked', async () => {
    await openLinkedSession();
    await pressButton('Edit');

    await pressControl('radio', 'Nothing in particular');
    await pressButton('Save practice');
    await pressButton('Back');

    expect(await screen.findByLabelText('Stage: Found')).toBeOnTheScreen();
  });

  it('stays in practice when one of two sessions is deleted', async () => {
    await openLinkedSession([buildPracticeSession({ issueId: issue.id })]);

    await pressButton('Delete session');
    await screen.findByText('1 session · 45 min');

    expect(screen.getByLabelText('Stage: In practice')).toBeOnTheScreen();
  });
});
