import path from 'node:path';

import { buildPreview } from '../support/browser';
import { startScratchServer } from '../support/scratch-server';

/** Screenshots show the real bank, not the test fixtures. */
export default function setUpScreenshots() {
  buildPreview();
  return startScratchServer(path.resolve(__dirname, '../../server/content'));
}
