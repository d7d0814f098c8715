import type { Nominal } from '../../domain/doors/door';
import { useWording } from '../../hooks/settings';
import { wordingFor } from '../../i18n/wording';
import { Entry } from './GroupedList';

/** A door as it is stored: in millimetres, whichever unit the tablet displays. */
export function DoorEntry({ number, nominal }: { number: string; nominal: Nominal }) {
  const { t, size, length } = wordingFor(useWording().language, 'mm');
  const { room, floor, type, handing, wallMm, buildUpMm } = nominal;
  const facts = [
    room,
    floor,
    type,
    handing && t(`door.handing.${handing}`),
    wallMm !== null && `${t('door.dimension.wall')} ${length(wallMm)}`,
    buildUpMm !== null && `${t('door.field.buildUpMm')} ${length(buildUpMm)}`,
  ];
  return (
    <Entry name={number} beside={size(nominal)}>
      {facts.filter(Boolean).join(' · ') || undefined}
    </Entry>
  );
}
