import { z } from 'zod';
import { createTextSchema, idSchema } from '../field-schemas';
import { timestampSchema } from '../time';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const LONG_PASSWORD_MESSAGE = `Use ${MAX_PASSWORD_LENGTH} characters or fewer`;
export const RESET_CODE_LENGTH = 6;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(254, 'This email address is too long')
  .pipe(z.email('Enter an email address like name@example.com'));

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);

const currentPasswordSchema = z
  .string()
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);

const displayNameSchema = createTextSchema(40, 'Enter your name');

const resetCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the email`,
  );

/** From an earlier AuthResponse. It recovers an account or a password that the database has lost. */
const recoveryTokenSchema = z.string().max(2048).optional();

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  recoveryToken: recoveryTokenSchema,
});
export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  recoveryToken: recoveryTokenSchema,
});
/** The body of `/auth/refresh` and `/auth/signout`. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(256) });
export const passwordResetRequestSchema = z.object({
  email: emailSchema,
  recoveryToken: recoveryTokenSchema,
});
export const passwordResetConfirmationSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  password: newPasswordSchema,
});
export const updateProfileRequestSchema = z.object({ displayName: displayNameSchema });
export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });
/** Names an account to `/auth/deletion-status`. Other users know the `id`, but not the `email`. */
export const accountKeySchema = z.object({ id: idSchema, email: emailSchema });

/** The signed-in user's own profile. `avatarUrl` is a path relative to the API address. */
export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  friendId: z.string(),
  avatarUrl: z.string().nullable(),
  points: z.int(),
  createdAt: timestampSchema,
});

export const authResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** The server always sends it. Stored credentials stay valid without it. */
  recoveryToken: z.string().optional(),
  profile: profileSchema,
});

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;
export type PasswordResetConfirmation = z.infer<typeof passwordResetConfirmationSchema>;
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
export type AccountKey = z.infer<typeof accountKeySchema>;
export type DeletionStatus = { isDeleted: boolean };
export type Profile = z.infer<typeof profileSchema>;
export type AuthResponse = z.infer<typeof authResponseSchema>;
