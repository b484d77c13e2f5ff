const STORE_FORMAT_VERSION = 1;

/** Returns the prefix of every key of one user. Sign-out removes all keys that have it. */
export function getUserKeyPrefix(uid: string): string {
  return `tickset/users/${uid}/`;
}

export function getUserKey(uid: string, name: string): string {
  return `${getUserKeyPrefix(uid)}v${STORE_FORMAT_VERSION}/${name}`;
}

/** Returns the key of a value that belongs to the device and outlives sign-out. */
export function getDeviceKey(name: string): string {
  return `tickset/device/v${STORE_FORMAT_VERSION}/${name}`;
}
