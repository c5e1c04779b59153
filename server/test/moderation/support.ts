import { createTestUser, TEST_PASSWORD, type TestServer } from '../support';

type Fields = Record<string, string>;

export type TestModerator = Awaited<ReturnType<typeof createModerator>>;

/** Submits a form as a browser on the site would. `path` is relative to /moderation. */
export function submitForm(
  server: { url: string },
  path: string,
  fields: Fields,
  headers: Fields = {},
): Promise<Response> {
  return fetch(`${server.url}/moderation${path}`, {
    method: 'POST',
    redirect: 'manual',
    headers: { Origin: server.url, ...headers },
    body: new URLSearchParams(fields),
  });
}

/** Creates a moderator who is signed in to the site. */
export async function createModerator(server: TestServer) {
  const user = await createTestUser(server, { role: 'moderator' });
  const response = await submitForm(server, '/sign-in', {
    email: user.email,
    password: TEST_PASSWORD,
  });
  const [cookie = '', ...cookieAttributes] = response.headers.get('Set-Cookie')?.split('; ') ?? [];
  return {
    user,
    cookie,
    cookieAttributes,
    getPage: (path: string) =>
      server.request('GET', `/moderation${path}`, undefined, { Cookie: cookie }),
    submitForm: (path: string, fields: Fields = {}, headers: Fields = {}) =>
      submitForm(server, path, fields, { Cookie: cookie, ...headers }),
  };
}

/** Opens the record's page, and returns the hidden fields of its forms. */
export async function openRecord(moderator: TestModerator, recordId: string): Promise<Fields> {
  const { body } = await moderator.getPage(`/records/${recordId}`);
  return { contentHash: body.match(/name="contentHash" value="(.+?)"/)[1] };
}
