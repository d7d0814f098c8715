import { createDevicePorts } from '../adapters/device/ports';
import { mountApp } from '../src/App';
import { withStandIns } from './stand-ins';

mountApp(withStandIns(createDevicePorts()));
