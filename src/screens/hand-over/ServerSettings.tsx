/** The Settings section for the handover server's address. */
export function ServerSettings() {
  return null;
}
