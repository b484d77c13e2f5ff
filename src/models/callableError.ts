import {z} from 'zod/v3';

export const CALLABLE_ERROR_REASONS = [
  'signed_out',
  'recent_sign_in_required',
  'account_deleted',
  'invalid_input',
  'pro_required',
  'store_unconfigured',
  'store_unavailable',
  'quota_exceeded',
  'coach_unavailable',
] as const;
export type CallableErrorReason = (typeof CALLABLE_ERROR_REASONS)[number];

/** The `details` of every error that a callable function throws on purpose. */
export const callableErrorDetailsSchema = z
  .object({reason: z.enum(CALLABLE_ERROR_REASONS)})
  .passthrough();
