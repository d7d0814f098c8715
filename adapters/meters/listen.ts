import { MeterError } from '../../src/meter/meter';
import type { Length, Protocol } from './protocol';
import { onAbort, within, type Connection } from './radio';
import { PROTOCOLS } from './table';

/** A GLM can miss a command that comes straight after the subscription. */
const SETTLE_MS = 500;
const RESEND_MS = 1500;

interface Listeners {
  onLength: (length: Length) => void;
  onRefused: () => void;
}

/** Whether the time passed without the signal aborting. */
const passes = (ms: number, signal: AbortSignal) =>
  new Promise<boolean>((resolve) => {
    const wait = within(signal);
    setTimeout(() => wait.abort(), ms);
    onAbort(wait.signal, () => resolve(!signal.aborted));
  });

/** Makes a connected meter send its readings. What it offers decides the protocol, since names mislead. */
export async function listen(
  connection: Connection,
  { onLength, onRefused }: Listeners,
  signal: AbortSignal,
): Promise<Protocol> {
  const offered = (uuid: string) => connection.addresses.find(({ characteristic }) => characteristic === uuid);
  const protocol = PROTOCOLS.find(({ characteristics }) => offered(characteristics[0]));
  const [main, ...others] = protocol?.characteristics.flatMap((uuid) => offered(uuid) ?? []) ?? [];
  if (!protocol || !main) throw new MeterError('unsupported');

  const silence = within(signal);
  const decode = protocol.decoder((heard) => {
    if (signal.aborted) return;
    silence.abort();
    if (heard === 'refused') onRefused();
    else if (heard !== 'enabled') onLength(heard);
  });
  for (const address of [main, ...others])
    await connection.subscribe(address, (bytes) => decode(bytes, address.characteristic));

  const { enable } = protocol;
  if (enable)
    for (let waitMs = SETTLE_MS; await passes(waitMs, silence.signal); waitMs = RESEND_MS)
      await connection.write(main, Uint8Array.from(enable.command), enable.withResponse);
  return protocol;
}
