import { create } from 'zustand';

interface ConnectionState {
  isSocketDown: boolean;
  didLastRequestFail: boolean;
}

const useConnectionStore = create<ConnectionState>(() => ({
  isSocketDown: false,
  didLastRequestFail: false,
}));

export function reportRequestOutcome(wasAnswered: boolean) {
  useConnectionStore.setState({ didLastRequestFail: !wasAnswered });
}

export function reportSocketState(isSocketDown: boolean) {
  useConnectionStore.setState({ isSocketDown });
}

export function didLastRequestFail() {
  return useConnectionStore.getState().didLastRequestFail;
}

const isOffline = (state: ConnectionState) => state.isSocketDown || state.didLastRequestFail;

export function useIsOffline() {
  return useConnectionStore(isOffline);
}

/** Calls `listener` on each response or socket connection that leaves the app online. */
export function subscribeToServerContact(listener: () => void) {
  return useConnectionStore.subscribe((state) => isOffline(state) || listener());
}
