import {z} from 'zod/v3';

/** Parses a Firestore `Timestamp`, of the admin or the client SDK, into epoch milliseconds. */
export const timestampSchema = z
  .custom<{toMillis(): number}>(value => typeof value?.toMillis === 'function')
  .transform(timestamp => timestamp.toMillis());
