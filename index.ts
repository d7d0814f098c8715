import { createDevicePorts } from './adapters/device/ports';
import { mountApp } from './src/App';

mountApp(createDevicePorts());
