import * as z from "zod";
import type { Schemas } from "../../../core/api/types";

/** An invite that the server has validated and that no account has used yet. */
export type ValidatedInvite = Schemas["InviteOffer"] & {
  credentials: Schemas["InviteCredentials"];
};

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 72;
const MAX_NAME_LENGTH = 80;

/** Ignores letter case, white space and hyphens, as the server does. */
function createCodeSchema(pattern: RegExp, message: string): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, "").toUpperCase())
    .regex(pattern, message);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "Enter a valid email address.");

const currentPasswordSchema = z.string().min(1, "Enter your password.");

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const joinSchema = z.object({
  clinicId: createCodeSchema(/^[A-Z0-9]{6,12}$/, "A clinic ID has 6 to 12 letters and digits."),
  inviteCode: createCodeSchema(/^[A-Z0-9]{8}$/, "An invite code has 8 letters and digits."),
});

export const newAccountSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, "Enter your name.")
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  code: createCodeSchema(/^[A-Z0-9]{8}$/, "The code has 8 letters and digits."),
  password: newPasswordSchema,
});

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
