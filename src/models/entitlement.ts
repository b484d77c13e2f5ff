import {z} from 'zod/v3';
import {epochMsSchema} from './common';
import {timestampSchema} from './timestamp';

/** In the order that the paywall lists them. */
export const PLAN_IDS = ['annual', 'quarterly', 'monthly'] as const;
export const planIdSchema = z.enum(PLAN_IDS);
export type PlanId = z.infer<typeof planIdSchema>;

export const storeIdSchema = z.enum(['app_store', 'play_store']);
export type StoreId = z.infer<typeof storeIdSchema>;

/** `entitlements/{uid}`, with its timestamps in epoch milliseconds. Only the server writes it. */
export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: planIdSchema.optional(),
  expiresAt: epochMsSchema.optional(),
  store: storeIdSchema.optional(),
  /** `payment_failed` is the store's grace period: access continues while it retries the charge. */
  renewal: z.enum(['automatic', 'cancelled', 'payment_failed']).optional(),
  /** When the server last asked the store. */
  verifiedAt: epochMsSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Parses the Firestore document into an `Entitlement`. */
export const entitlementDocumentSchema = entitlementSchema.extend({
  expiresAt: timestampSchema.optional(),
  verifiedAt: timestampSchema.optional(),
});

/** Names a subscription in a store. It proves nothing until the server has asked that store. */
export const purchaseReferenceSchema = z.object({
  store: storeIdSchema,
  /** An App Store transaction id or a Play purchase token. It becomes a URL path segment. */
  purchaseId: z
    .string()
    .max(2048)
    .regex(/^[\w-][\w.-]*$/),
});
export type PurchaseReference = z.infer<typeof purchaseReferenceSchema>;

/** Without `purchase`, the server checks again the purchases already bound to the caller. */
export const verifyPurchaseRequestSchema = z.object({purchase: purchaseReferenceSchema.optional()});
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;

export const verifyPurchaseResponseSchema = z.object({
  entitlement: entitlementSchema,
  /** The UUID that the app attaches to a new purchase, so that the store records its account. */
  accountToken: z.string().uuid(),
  /** The stores that the server has credentials for. */
  configuredStores: z.array(storeIdSchema),
  /** The result for `purchase`, if the request had one. */
  purchaseStatus: z.enum(['active', 'inactive', 'pending', 'unknown', 'other_account']).optional(),
});
export type VerifyPurchaseResponse = z.infer<typeof verifyPurchaseResponseSchema>;
export type PurchaseStatus = NonNullable<VerifyPurchaseResponse['purchaseStatus']>;
