import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPreview } from './browser';
import { writeFixtureBank } from './fixture-bank';
import { startScratchServer } from './scratch-server';

export default function setUpSuite() {
  buildPreview();
  const contentDirectory = mkdtempSync(path.join(tmpdir(), 'eupnea-e2e-'));
  writeFixtureBank(contentDirectory);
  return startScratchServer(contentDirectory).finally(() =>
    rmSync(contentDirectory, { recursive: true }),
  );
}
