import { createBrowserPorts } from './adapters/browser/ports';
import { mountApp } from './src/App';

mountApp(createBrowserPorts());
