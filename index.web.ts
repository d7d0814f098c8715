import { keepForOffline } from './adapters/browser/offline';
import { createBrowserPorts } from './adapters/browser/ports';
import { mountApp } from './src/App';

mountApp(createBrowserPorts());
keepForOffline();
