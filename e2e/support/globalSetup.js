import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startTestServer } from '../../dev/testing/testServer';

/** Serves a build of the preview, which loads faster than Vite's dev server. */
export default async function startServers() {
  const vite = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'dawakosh-preview-'));
  const config = {
    logLevel: 'silent',
    build: { outDir },
    preview: { port: 0 },
  };

  await vite.build(config);
  const stopTestServer = await startTestServer({ workerCount: 2 });
  const previewServer = await vite.preview(config);
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async function stopServers() {
    await previewServer.close();
    await stopTestServer();
    await rm(outDir, { recursive: true });
  };
}
