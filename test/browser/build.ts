// The dev root in production mode, for the browser tests that need its stand-ins.
import { exportApp } from '../../scripts/expo';

exportApp('--platform', 'web', '--output-dir', 'build', 'dev');
