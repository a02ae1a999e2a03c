export function TeamsPane() {
  return null;
}
