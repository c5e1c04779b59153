import { fireEvent, screen } from '@testing-library/react-native';

import { formatInvitation } from '@/lib/format/invitation';
import { navigateTo, renderApp } from '@/test/render-app';
import { MUTUAL_PROFILE, setListResponse } from '@/test/social';

async function searchFriendId(text: string) {
  const app = await renderApp();
  setListResponse(app.server, 'GET /profiles', [MUTUAL_PROFILE]);
  await navigateTo('ProfileSearch');
  fireEvent.changeText(screen.getByLabelText('Friend ID'), text);
  return app;
}

it('ignores the case, spaces and hyphens of an ID', async () => {
  const { server } = await searchFriendId(' rbn4-2abc ');

  await screen.findByText('Robin');

  expect(server.getRequests('GET /profiles')).toMatchObject([{ query: { friendId: 'RBN42ABC' } }]);
});

it('finds the ID in a pasted invitation', async () => {
  await searchFriendId(formatInvitation('RBN42ABC'));

  expect(screen.getByDisplayValue('RBN4 2ABC')).toBeOnTheScreen();
});

it('explains why a submitted ID is too short', async () => {
  await searchFriendId('RBN4');

  fireEvent(screen.getByLabelText('Friend ID'), 'submitEditing');

  expect(screen.getByText('A friend ID has 8 characters')).toBeOnTheScreen();
});
