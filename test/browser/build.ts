// The dev root in production mode, for the browser tests that need its stand-ins.
import { expo } from '../../scripts/expo';

expo('export', '--platform', 'web', '--output-dir', 'build', 'dev');
