import { buildClub, buildHoles, buildRound, repeatValue } from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

function openList() {
  return navigateTo('Tabs', { screen: 'Log', params: { recordType: 'club' } });
}

it('fills an empty bag with a standard set', async () => {
  await renderApp();
  await openList();

  await pressButton('Add a standard set');

  expect(await screen.findByText('12 of 14')).toBeOnTheScreen();
});

it('saves a fifteenth club, with a warning', async () => {
  await renderApp({ clubs: Array.from({ length: 14 }, () => buildClub()) });
  await openList();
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

  expect(await screen.findByText('Driver · 10.5° · Retired')).toBeOnTheScreen();
});

it('shows the average score to par of the holes that a club started', async () => {
  const club = buildClub();
  const holes = buildHoles([
    { strokes: 4, teeClubId: club.id },
    { strokes: 7, teeClubId: club.id },
    ...repeatValue({ strokes: 9 }, 7),
  ]);
  await renderApp({ clubs: [club], rounds: [buildRound({ stage: 'played', holes })] });

  await navigateTo('ClubDetail', { clubId: club.id });

  expect(await screen.findByLabelText('Avg to par: +1.5')).toBeOnTheScreen();
});

describe('the type of a new club', () => {
  beforeEach(async () => {
    await renderApp();
    await navigateTo('ClubForm', {});
  });

  it('follows its name', async () => {
    await enterText('Name', '3 Wood');

    expect(screen.getByRole('radio', { name: 'Wood' })).toBeChecked();
  });

  it('stays as the user picked it', async () => {
    await pressControl('radio', 'Hybrid');

    await enterText('Name', '3 Wood');

    expect(screen.getByRole('radio', { name: 'Hybrid' })).toBeChecked();
  });
});
