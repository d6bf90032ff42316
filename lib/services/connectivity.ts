export interface ConnectionState {
  isOnline: boolean;
  isUnmetered: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (state: ConnectionState) => void): () => void;
}
