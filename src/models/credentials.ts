import {z} from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z.string().trim().max(254).email();
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export interface Credentials {
  email: string;
  password: string;
}

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export type AuthErrorReason =
  | 'invalidCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'userDisabled'
  | 'network'
  | 'unknown';

export class AuthError extends Error {
  readonly reason: AuthErrorReason;

  constructor(reason: AuthErrorReason, cause?: unknown) {
    super(`Authentication failed with reason ${reason}`, {cause});
    this.name = 'AuthError';
    this.reason = reason;
  }
}

export function getAuthErrorReason(error: unknown): AuthErrorReason {
  return error instanceof AuthError ? error.reason : 'unknown';
}
