import type { ComponentType } from 'react';
import type { Ports } from '../../src/ports';

export declare function createDeviceEngine(): Pick<Ports, 'planText' | 'planRenderer' | 'background'> & {
  Host: ComponentType;
};
