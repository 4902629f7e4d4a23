import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import {
  getServerToolPath,
  runPython,
  SERVER_DIRECTORY,
} from '../scripts/serverTools';

function buildTemporaryDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/dawakosh_test_${randomBytes(8).toString('hex')}`;
  return url.href;
}

/** Resolves to uvicorn's address once it has started, and forwards its errors. */
function waitForAddress(uvicorn) {
  return new Promise((resolve, reject) => {
    let address;
    let isStarted = false;
    createInterface(uvicorn.stderr).on('line', line => {
      address ??= line.match(/running on (http:\S+)/)?.[1];
      isStarted ||= line.includes('startup complete');
      if (address && isStarted) {
        resolve(address);
      }
      if (!line.startsWith('INFO')) {
        console.error(line);
      }
    });
    uvicorn.on('exit', code =>
      reject(new Error(`uvicorn exited with code ${code}.`)),
    );
  });
}

/**
 * Starts the API on a free port with a new, seeded database, and publishes both
 * as API_URL and TEST_DATABASE_URL. Resolves to a function that removes them.
 */
export async function startTestServer({ workerCount = 1 } = {}) {
  const environment = {
    DATABASE_URL: buildTemporaryDatabaseUrl(),
    DATABASE_POOL_SIZE: '4',
    WEB_CONCURRENCY: String(workerCount),
  };
  let uvicorn;

  async function stopTestServer() {
    if (uvicorn?.kill()) {
      await once(uvicorn, 'exit');
    }
    runPython(['-m', 'dev.database', 'drop'], environment);
  }

  try {
    runPython(['-m', 'dev.database', 'prepare'], environment);
    uvicorn = spawn(
      getServerToolPath('uvicorn'),
      // A busy test process would reuse a connection that timed out meanwhile.
      ['dev.main:app', '--port=0', '--timeout-keep-alive=600'],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'ignore', 'pipe'],
      },
    );
    process.env.API_URL = await waitForAddress(uvicorn);
    process.env.TEST_DATABASE_URL = environment.DATABASE_URL;
  } catch (error) {
    await stopTestServer();
    throw error;
  }
  return stopTestServer;
}
