export function PlacesPane() {
  return null;
}
