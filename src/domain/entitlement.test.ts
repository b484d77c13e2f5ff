import {MS_PER_HOUR} from './dates';
import {
  getRefreshDelayMs,
  isEntitlementActive,
  isVerificationDue,
  VERIFICATION_INTERVAL_MS,
} from './entitlement';

const NOW_MS = Date.UTC(2027, 2, 1);

test.each([
  [{pro: true, expiresAt: NOW_MS + 1}, true],
  [{pro: true, expiresAt: NOW_MS}, false],
  [{pro: true}, false],
  [{pro: false, expiresAt: NOW_MS + 1}, false],
])('isEntitlementActive(%j) is %s', (entitlement, expected) => {
  expect(isEntitlementActive(entitlement, NOW_MS)).toBe(expected);
});

test.each([
  ['a user who never subscribed', {pro: false}, false],
  ['a recent verification', {pro: true, expiresAt: NOW_MS + 1, verifiedAt: NOW_MS - 1}, false],
  ['a subscription at expiry', {pro: true, expiresAt: NOW_MS, verifiedAt: NOW_MS - 1}, true],
  ['a day-old verification', {pro: false, verifiedAt: NOW_MS - VERIFICATION_INTERVAL_MS}, true],
])('isVerificationDue for %s', (_name, entitlement, expected) => {
  expect(isVerificationDue(entitlement, NOW_MS)).toBe(expected);
});

test.each([
  ['at expiry', {pro: true, expiresAt: NOW_MS + 5000}, 5000],
  ['hourly before expiry', {pro: true, expiresAt: NOW_MS + 1000 * MS_PER_HOUR}, MS_PER_HOUR],
  ['every minute while a renewal is unconfirmed', {pro: true, expiresAt: NOW_MS}, 60_000],
])('refreshes %s', (_name, entitlement, expectedMs) => {
  expect(getRefreshDelayMs(entitlement, NOW_MS)).toBe(expectedMs);
});
