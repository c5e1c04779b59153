import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { enterText, pressButton } from '@/test/interactions';
import { renderRoot } from '@/test/render-app';

beforeEach(() => AsyncStorage.clear());

async function renderSignIn() {
  const server = new FakeServer();
  renderRoot(createFakeServices());
  await enterText('Email', 'alex@example.com');
  return server;
}

describe('sign-in', () => {
  it('asks for a missing password', async () => {
    await renderSignIn();

    await pressButton('Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your password');
  });

  it('shows the server’s message for wrong credentials', async () => {
    const server = await renderSignIn();
    server.setRoute('POST /auth/signin', () =>
      buildErrorResponse(401, 'invalid_credentials', 'That isn’t right.'),
    );
    await enterText('Password', 'wrong-password');

    await pressButton('Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t right.');
  });

  it('signs in with the same typed text after a network failure', async () => {
    const server = await renderSignIn();
    server.setRoute('POST /auth/signin', () => ({ status: 200, body: server.createAccount() }));
    server.isReachable = false;
    await enterText('Password', 'test-password');
    await pressButton('Sign in');
    await screen.findByText(/You're offline/);
    server.isReachable = true;

    await pressButton('Sign in');

    expect(await screen.findByText('Book your first round')).toBeOnTheScreen();
  });

  it('ignores the return key while a request is in flight', async () => {
    const server = await renderSignIn();
    server.setRoute('POST /auth/signin', () => new Promise(() => undefined));
    await enterText('Password', 'test-password');
    await pressButton('Sign in');

    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

    expect(server.getRequests('POST /auth/signin')).toHaveLength(1);
  });
});

describe('sign-up', () => {
  it('starts with the email typed on the sign-in screen', async () => {
    await renderSignIn();

    await pressButton('Create an account');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
  });

  it('attaches the error for a taken email to its field', async () => {
    const server = await renderSignIn();
    server.setRoute('POST /auth/signup', () =>
      buildErrorResponse(409, 'email_taken', 'Already taken.'),
    );
    await pressButton('Create an account');
    await enterText('Name', 'Alex');
    await enterText('Password', 'test-password');

    await pressButton('Create account');

    expect(await screen.findByHintText('Already taken.')).toHaveAccessibleName('Email');
  });
});

describe('password reset', () => {
  async function renderCodeForm() {
    const server = await renderSignIn();
    server.setRoute('POST /auth/password-reset', () => ({ status: 204, body: null }));
    await pressButton('Forgot it?');
    await pressButton('Email me a code');
    return server;
  }

  it('attaches the error for a wrong code to its field', async () => {
    const server = await renderCodeForm();
    server.setRoute('POST /auth/password-reset/confirm', () =>
      buildErrorResponse(400, 'invalid_reset_code', 'Wrong code.'),
    );
    await enterText('Code', '123 456');
    await enterText('New password', 'new-password');

    await pressButton('Save and sign in');

    expect(await screen.findByHintText('Wrong code.')).toHaveAccessibleName('Code');
  });

  it('keeps only the digits of a pasted code', async () => {
    await renderCodeForm();

    await enterText('Code', 'password: 123 456\n');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
  });

  it('sends a new code to the same address', async () => {
    const server = await renderCodeForm();

    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way');
    expect(server.getRequests('POST /auth/password-reset')[1]?.body).toEqual({
      email: 'alex@example.com',
    });
  });
});

describe('a suspended account', () => {
  const SUSPENDED_RESPONSE = buildErrorResponse(403, 'account_suspended');

  async function signInWhileSuspended() {
    const server = await renderSignIn();
    server.setRoute('POST /auth/signin', () => SUSPENDED_RESPONSE);
    await enterText('Password', 'test-password');
    await pressButton('Sign in');
    await screen.findByText('Account suspended');
    return server;
  }

  it('can be deleted with its password', async () => {
    const server = await signInWhileSuspended();
    const { id, email } = server.createAccount().profile;
    server.setRoute('POST /auth/delete-account', () => ({ status: 200, body: { id, email } }));
    await enterText('Password', 'test-password');

    await pressButton('Delete my account');

    expect(
      await screen.findByText('The account alex@example.com has been deleted.'),
    ).toBeOnTheScreen();
  });

  it('attaches the error for a wrong password to its field', async () => {
    const server = await signInWhileSuspended();
    server.setRoute('POST /auth/delete-account', () =>
      buildErrorResponse(401, 'invalid_credentials', 'That isn’t right.'),
    );
    await enterText('Password', 'wrong-password');

    await pressButton('Delete my account');

    expect(await screen.findByHintText('That isn’t right.')).toHaveAccessibleName('Password');
  });
});
