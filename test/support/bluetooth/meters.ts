// The meters as their owners describe them, written out apart from the app's table. `sends` is a frame with its length.

const short = (uuid) => `0000${uuid}-0000-1000-8000-00805f9b34fb`;
const leica = (start) => `${start}-f831-4395-b29d-570977d5bf94`;

export const GLM_50 = {
  id: 'GLM 50 C',
  name: 'Bosch GLM50C x3269',
  service: '00005301-0000-0041-5253-534f46540000',
  characteristics: ['00004301-0000-0041-5253-534f46540000'],
  enabledBy: 'withResponse',
  sends: ['c055100608ba01b4591140000000000000000012', 2271],
};

export const DISTO_D2 = {
  id: 'DISTO D2',
  name: 'DISTO 12345678',
  advertises: [leica('3ab10100')],
  service: leica('3ab10100'),
  characteristics: [leica('3ab10101'), leica('3ab10102'), leica('3ab1010c')],
  sends: ['ba499c3f', 1221],
};

export const IR40 = {
  id: 'IR40',
  name: 'fnirsi.etool.40mpro',
  advertises: [short('af30')],
  service: short('ee01'),
  characteristics: [short('ee02'), short('ee03')],
  sends: ['001502011400000000020514000003d602061400000000', 982],
};

export const ALL_METERS = [
  GLM_50,
  {
    id: 'GLM 50-27 CG',
    advertises: ['02a6c0d0-0451-4000-b000-fb3210111989'],
    service: '02a6c0d0-0451-4000-b000-fb3210111989',
    characteristics: ['02a6c0d1-0451-4000-b000-fb3210111989'],
    enabledBy: 'withResponse',
    sends: ['c0551006004c00a392f23f0000000000000000a0', 1895],
  },
  {
    id: 'UniversalDistance 50C',
    advertises: [short('fde8')],
    service: short('fde8'),
    characteristics: ['02a6c0d2-0451-4000-b000-fb3210111989'],
    enabledBy: 'withoutResponse',
    sends: ['c0551006005b00234a9b3e000000000000000044', 303],
  },
  DISTO_D2,
  {
    ...DISTO_D2,
    id: 'DISTO X6',
    characteristics: [leica('3ab1010d')],
    sends: ['06f0ce3faaf2c13f0000000000000100000003c0', 1617],
  },
  IR40,
  {
    id: 'M120-B',
    name: 'M130',
    service: short('ffb0'),
    characteristics: [short('ffb2'), short('ffb1')],
    sends: ['322e3039396d0d0a00', 2099],
  },
];

/** It has a name like a Mileseey's, and the generic services of a Mileseey and an IR40. */
export const PRINTER = {
  id: 'printer',
  name: 'M1200',
  advertises: [short('af30'), short('ffb0')],
  service: short('ffb0'),
  characteristics: [short('ffb2')],
};

export const BOSCH_DRILL = {
  id: 'drill',
  advertises: [short('fde8')],
  service: short('fde8'),
  characteristics: [short('2a19')],
};
