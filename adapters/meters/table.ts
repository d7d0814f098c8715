// Every identifier here is from a meter's owner. docs/meters.md names the sources.
import type { MeterModel } from '../../src/meter/meter';
import { decodeBosch, ENABLE_READINGS } from './bosch';
import { decodeFnirsi } from './fnirsi';
import { decodeLeicaClassic, decodeLeicaPacket, LEICA_DISTANCE, LEICA_UNIT, leicaUuid } from './leica';
import { decodeMileseey } from './mileseey';
import { shortUuid, type Decoder, type Protocol } from './protocol';
import type { Sign } from './radio';

const bosch = (service: string, characteristic: string, { withResponse = true } = {}): Protocol => ({
  service,
  characteristics: [characteristic],
  decoder: decodeBosch,
  reportsEdge: true,
  enable: { command: ENABLE_READINGS, withResponse },
});

const listenOnly = (decoder: Decoder, service: string, ...characteristics: Protocol['characteristics']): Protocol => ({
  service,
  characteristics,
  decoder,
  reportsEdge: false,
});

const BOSCH_50 = bosch('00005301-0000-0041-5253-534f46540000', '00004301-0000-0041-5253-534f46540000');
const BOSCH_50_27 = bosch('02a6c0d0-0451-4000-b000-fb3210111989', '02a6c0d1-0451-4000-b000-fb3210111989');
const BOSCH_HOME = bosch(shortUuid('fde8'), '02a6c0d2-0451-4000-b000-fb3210111989', { withResponse: false });
const LEICA_PACKET = listenOnly(decodeLeicaPacket, leicaUuid('00'), leicaUuid('0d'));
const LEICA_CLASSIC = listenOnly(decodeLeicaClassic, leicaUuid('00'), LEICA_DISTANCE, LEICA_UNIT);
const FNIRSI = listenOnly(decodeFnirsi, shortUuid('ee01'), shortUuid('ee02'));
const MILESEEY = listenOnly(decodeMileseey, shortUuid('ffb0'), shortUuid('ffb2'));

const name = (name: string): Sign => ({ name });
const prefix = (namePrefix: string): Sign => ({ namePrefix });
const serviceOf = ({ service }: Protocol): Sign => ({ services: [service] });

const GLM_50_27 = [serviceOf(BOSCH_50_27), prefix('GLM')];
const DISTO = [prefix('DISTO'), serviceOf(LEICA_CLASSIC)];

interface Entry extends MeterModel {
  /** Any one of these shows the meter in a search. */
  signs: Sign[];
  protocols: Protocol[];
}

const entry =
  (support: Entry['support']) =>
  (maker: string, model: string, signs: Sign[], ...protocols: Protocol[]): Entry => ({
    maker,
    model,
    support,
    signs,
    protocols,
  });
const named = entry('named');
const expected = entry('expected');

export const METERS = [
  named('Bosch', 'GLM 50 C', [prefix('Bosch GLM')], BOSCH_50),
  named('Bosch', 'GLM 50-27 CG', GLM_50_27, BOSCH_50_27),
  named('Leica', 'DISTO D2', DISTO, LEICA_PACKET, LEICA_CLASSIC),
  named('Leica', 'DISTO D110', DISTO, LEICA_CLASSIC),
  named('FNIRSI', 'IR40', [name('fnirsi.etool.40mpro')], FNIRSI),
  named('Mileseey', 'M120', [name('M120'), name('M130')], MILESEEY),

  expected('Bosch', 'GLM 50-27 C', GLM_50_27, BOSCH_50_27),
  expected('Bosch', 'GLM 120 C', GLM_50_27, BOSCH_50_27),
  expected('Bosch', 'PLR 50 C', [prefix('Bosch PLR')], BOSCH_50),
  expected('Bosch', 'UniversalDistance 50C', [serviceOf(BOSCH_HOME)], BOSCH_HOME),
  expected('Leica', 'DISTO D1', DISTO, LEICA_CLASSIC),
  expected('Leica', 'DISTO D810', DISTO, LEICA_CLASSIC),
  expected('Leica', 'DISTO D2G', DISTO, LEICA_PACKET),
  expected('Leica', 'DISTO X6', DISTO, LEICA_PACKET),
  expected('Mileseey', 'P7', [prefix('Mileseey P7')], MILESEEY),
  expected('Mileseey', 'T7', [prefix('Mileseey T7')], MILESEEY),
  expected('Mileseey', 'dTape 5t', [prefix('Mileseey D5T')], MILESEEY),
  expected('Suaoki', 'P7', [prefix('Suaoki P7')], MILESEEY),
  expected('Hersch', 'LEM50', [prefix('Laser Distance Meter')], MILESEEY),
];

export const PROTOCOLS = [...new Set(METERS.flatMap(({ protocols }) => protocols))];
