export function QuietHoursCard() {
  return null;
}
