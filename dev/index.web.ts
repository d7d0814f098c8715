import { createBrowserPorts } from '../adapters/browser/ports';
import { mountApp } from '../src/App';
import { withStandIns } from './stand-ins';

mountApp(withStandIns(createBrowserPorts()));
