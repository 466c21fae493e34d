export function ThreadListScreen() {
  return null;
}
