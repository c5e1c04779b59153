import type { AuthResponse } from '@niblick/domain';
import { buildChanges, type TestRecords } from '@niblick/domain/test/builders';
import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { saveRecoveryToken } from '@/lib/auth/recovery-tokens';
import { saveCredentials } from '@/lib/auth/stored-credentials';
import { navigationRef, type StackParamList } from '@/lib/navigation/routes';
import { FakeServer } from '@/test/fake-server';
import { createFakeServices, type FakeServices } from '@/test/fake-services';

export type TestApp = { server: FakeServer; services: FakeServices; credentials: AuthResponse };

/** Renders the whole app on `services` as they are: signed out, or as an earlier render left them. */
export function renderRoot(services: FakeServices) {
  // The app runs on real timers, which can fire between two awaited steps, where `act` cannot wrap
  // them. This flag tells React that such updates are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<Root services={services} />);
}

/**
 * Renders the whole app on real SQL, signed in to an account that has `records` on the fake server,
 * and waits for Home. Pass `server` or `services` to configure them before the first render.
 */
export async function renderApp({
  server = new FakeServer(),
  services = createFakeServices(),
  credentials = server.createAccount(),
  ...records
}: TestRecords & Partial<TestApp> = {}): Promise<TestApp> {
  server.api.handleRequest({
    userId: credentials.profile.id,
    method: 'POST',
    path: '/sync',
    body: { cursor: 0, changes: buildChanges(records) },
  });
  await saveRecoveryToken(credentials);
  await saveCredentials(services.secureStore, credentials);
  renderRoot(services);
  await screen.findByLabelText('Settings');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  return { server, services, credentials };
}

export async function navigateTo<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}
