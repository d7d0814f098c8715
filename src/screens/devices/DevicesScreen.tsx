/** The Devices tab. */
export function DevicesScreen() {
  return null;
}
