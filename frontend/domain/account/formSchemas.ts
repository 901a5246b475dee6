import { z } from 'zod';

import { LIMITS } from '@/types/limits.generated';

// Only the shape is checked here. The server decides which addresses are valid.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const email = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address.')
  .regex(EMAIL_PATTERN, 'That doesn’t look like an e-mail address.');

const displayName = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .max(LIMITS.maxDisplayNameLength, `Use at most ${LIMITS.maxDisplayNameLength} characters.`);

const password = z
  .string()
  .max(LIMITS.maxPasswordLength, `Use at most ${LIMITS.maxPasswordLength} characters.`);
const existingPassword = password.min(1, 'Enter your password.');
const newPassword = password.min(
  LIMITS.minPasswordLength,
  `Use at least ${LIMITS.minPasswordLength} characters.`,
);

export const signInSchema = z.object({ email, password: existingPassword });
export const registrationSchema = z.object({ displayName, email, password: newPassword });
export const forgotPasswordSchema = z.object({ email });
export const resetPasswordSchema = z.object({ newPassword });
export const changePasswordSchema = z.object({ currentPassword: existingPassword, newPassword });
export const displayNameSchema = z.object({ displayName });
