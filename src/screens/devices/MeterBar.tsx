/** One line on the measuring screen: the meter's state, and one tap to pair or reconnect. */
export function MeterBar() {
  return null;
}
