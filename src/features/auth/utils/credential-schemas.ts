import * as z from 'zod/mini';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.minLength(1, 'Enter your email.'),
    z.maxLength(MAX_EMAIL_LENGTH, 'That email is too long.'),
    z.regex(z.regexes.email, 'Enter an email like name@example.com.'),
  );

const newPasswordSchema = z
  .string()
  .check(
    z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    z.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
  );

export const linkRequestSchema = z.object({ email: emailSchema });

export const setPasswordSchema = z.object({ password: newPasswordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .check(
      z.minLength(1, 'Enter your password.'),
      z.maxLength(MAX_PASSWORD_LENGTH, 'That password is too long.'),
    ),
});

export type Credentials = z.infer<typeof signInSchema>;
