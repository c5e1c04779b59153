export const TEST_LOGIN_PASSWORD = 'niblick-dev';

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

/** The accounts that the dev server seeds. */
export const TEST_LOGINS = {
  alex: { email: 'alex@niblick.test', displayName: 'Alex Morgan', description: 'a full season' },
  empty: { email: 'new@niblick.test', displayName: 'Jamie Lee', description: 'an empty log' },
  robin: { email: 'robin@niblick.test', displayName: 'Robin Hale', description: 'Alex’s friend' },
  moderator: {
    email: 'moderator@niblick.test',
    displayName: 'Morgan Marshall',
    description: 'the moderator, at /moderation',
  },
} satisfies Record<string, TestLogin>;

export function formatTestLogins(): string {
  const lines = Object.values(TEST_LOGINS).map(
    (login) => `  ${login.email.padEnd(26)}${login.description}`,
  );
  return [`Test logins (password: ${TEST_LOGIN_PASSWORD})`, ...lines].join('\n');
}
