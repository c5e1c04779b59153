/** Environment defaults for development and tests. The production server has none of them. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/niblick_dev',
  TOKEN_SECRET: 'niblick-development-secret-not-for-production',
  // Required by the settings schema, and unused: FakeMailer opens no connection.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Niblick <no-reply@niblick.test>',
  // Browser tests create all of their accounts from one address.
  AUTH_LIMIT_PER_ADDRESS: '1000000',
  LOG_LEVEL: 'warn',
};
