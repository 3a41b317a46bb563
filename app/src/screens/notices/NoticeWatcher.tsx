export function NoticeWatcher() {
  return null;
}
