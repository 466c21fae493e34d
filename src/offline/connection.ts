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

export function useIsOffline() {
  return useConnectionStore((state) => state.isSocketDown || state.didLastRequestFail);
}
