export function SyncNotice() {
  return null;
}
