export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
