import { getDeviceTimeZone } from '@niblick/domain';
import type { Round } from '@niblick/domain';
import { buildPlayedRound, buildRound } from '@niblick/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { addMonths, set } from 'date-fns';

import { pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

const DAY_NAME = /\b15\b/;

describe.each([
  {
    monthButton: 'Next month',
    monthOffset: 1,
    build: buildRound,
    mark: /booked/,
    action: 'Book a round',
  },
  {
    monthButton: 'Previous month',
    monthOffset: -1,
    build: buildPlayedRound,
    mark: /played/,
    action: 'Log a round',
  },
])('the 15th after $monthButton', ({ monthButton, monthOffset, build, mark, action }) => {
  const teeTime = set(addMonths(new Date(), monthOffset), { date: 15, hours: 12 }).toISOString();
  const round = build({ course: 'Saltings', teeTime, timeZone: getDeviceTimeZone() });

  async function selectDay(rounds: Round[]) {
    await renderApp({ rounds });
    await navigateTo('Calendar');
    await pressButton(monthButton);
    await pressControl('radio', DAY_NAME);
  }

  it('is marked when it has a round', async () => {
    await selectDay([round]);

    expect(await screen.findByRole('radio', { name: mark })).toHaveTextContent('15');
  });

  it('lists its round', async () => {
    await selectDay([round]);

    expect(await screen.findByRole('button', { name: /Saltings/ })).toBeOnTheScreen();
  });

  it('opens the round form on its date', async () => {
    await selectDay([]);

    await pressButton(action);

    expect(await screen.findByLabelText(/^Date: /)).toHaveTextContent(DAY_NAME);
  });
});
