import { buildClub, buildPlayedRound } from '@niblick/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, FakeServer } from '@/test/fake-server';
import { enterText, pressButton } from '@/test/interactions';
import { renderApp, renderRoot } from '@/test/render-app';

beforeEach(() => AsyncStorage.clear());

/** Syncs a round and a club, then starts the app on a server that has lost their account. */
async function renderAfterRestore() {
  const round = buildPlayedRound({ course: 'Heron Marsh' });
  const club = buildClub();
  const { services, credentials } = await renderApp({ rounds: [round], clubs: [club] });
  await screen.findAllByText(/Heron Marsh/);
  await screen.unmountAsync();

  const server = new FakeServer();
  server.setRoute('POST /auth/refresh', () => buildErrorResponse(401, 'invalid_refresh_token'));
  server.setRoute('POST /auth/signup', ({ body }) => ({
    status: 201,
    body:
      body.recoveryToken === credentials.recoveryToken
        ? server.issueTokens(credentials.profile)
        : server.createAccount({ email: body.email }),
  }));
  renderRoot(services);
  await screen.findByRole('button', { name: 'Create an account' });
  return { server, credentials, round, club };
}

async function submitSignUp(email: string) {
  await pressButton('Create an account');
  await enterText('Name', 'Alex');
  await enterText('Email', email);
  await enterText('Password', 'test-password');
  await pressButton('Create account');
}

function listServerRecords(server: FakeServer, userId: string) {
  const body = { cursor: 0, changes: [] };
  return server.api.handleRequest({ userId, method: 'POST', path: '/sync', body }).body.changes;
}

describe('after the server has lost the account', () => {
  it('shows the log after a sign-up with the same email', async () => {
    await renderAfterRestore();

    await submitSignUp(' Alex@Example.com');

    expect(await screen.findAllByText(/Heron Marsh/)).not.toHaveLength(0);
  });

  it('uploads the log after a sign-up with the same email', async () => {
    const { server, credentials, round, club } = await renderAfterRestore();

    await submitSignUp('alex@example.com');

    await waitFor(() =>
      expect(listServerRecords(server, credentials.profile.id)).toMatchObject([
        { id: round.id },
        { id: club.id },
      ]),
    );
  });

  it('starts an empty log after a sign-up with another email', async () => {
    await renderAfterRestore();

    await submitSignUp('robin@example.com');

    expect(await screen.findByText('Book your first round')).toBeOnTheScreen();
  });

  it('starts an empty log when the server gives the same email a new ID', async () => {
    const { server } = await renderAfterRestore();
    server.setRoute('POST /auth/signup', () => ({ status: 201, body: server.createAccount() }));

    await submitSignUp('alex@example.com');

    expect(await screen.findByText('Book your first round')).toBeOnTheScreen();
  });

  it('sends the recovery token with a sign-in', async () => {
    const { server, credentials } = await renderAfterRestore();
    await enterText('Email', 'alex@example.com');
    await enterText('Password', 'test-password');

    await pressButton('Sign in');

    expect(server.getRequests('POST /auth/signin')).toMatchObject([
      { body: { recoveryToken: credentials.recoveryToken } },
    ]);
  });

  it('sends the recovery token with a request for a reset code', async () => {
    const { server, credentials } = await renderAfterRestore();
    await enterText('Email', 'alex@example.com');
    await pressButton('Forgot it?');

    await pressButton('Email me a code');

    expect(server.getRequests('POST /auth/password-reset')).toMatchObject([
      { body: { recoveryToken: credentials.recoveryToken } },
    ]);
  });
});
