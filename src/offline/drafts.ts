import { create } from 'zustand';

import { openUserStorage, type UserStorage } from './userStorage';

// Drafts are loaded before the first screen, so that a form can read its draft while it mounts.
const useDraftStore = create<Record<string, unknown>>(() => ({}));
let storage: UserStorage<unknown> | undefined;

export async function openDrafts(userId: string) {
  storage = openUserStorage(userId, 'draft');
  useDraftStore.setState(Object.fromEntries(await storage.readAll()), true);
}

export function closeDrafts() {
  storage = undefined;
  useDraftStore.setState({}, true);
}

export function readDraft<Value>(key: string) {
  return useDraftStore.getState()[key] as Value | undefined;
}

export function useDraftValue<Value>(key: string) {
  return useDraftStore((drafts) => drafts[key] as Value | undefined);
}

export function saveDraft(key: string, value: unknown) {
  useDraftStore.setState({ [key]: value });
  void storage?.write(key, value);
}

export function removeDraft(key: string) {
  useDraftStore.setState({ [key]: undefined });
  void storage?.remove(key);
}
