export function AlertsRoot() {
  return null;
}
