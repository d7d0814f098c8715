import { PairedMeter } from './PairedMeter';
import { Pairing } from './Pairing';
import { useBarrier } from './use-bluetooth';
import { useLinkState } from './use-link';

/** The Devices tab. */
export function DevicesScreen() {
  const link = useLinkState();
  const barrier = useBarrier();
  return link.device ? (
    <PairedMeter link={link} device={link.device} barrier={barrier} />
  ) : (
    <Pairing problem={link.problem} barrier={barrier} />
  );
}
