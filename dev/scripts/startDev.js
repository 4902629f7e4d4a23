// Prepares the database, then runs the API, Metro and the browser preview.
const { spawnSync } = require('node:child_process');

const testLogins = require('../../server/dev/test_logins.json');
const { getServerToolPath, SERVER_DIRECTORY } = require('./serverTools');

const { API_PORT = 8000, METRO_PORT = 8081, PREVIEW_PORT = 5173 } = process.env;

function prepareDatabase() {
  const { status } = spawnSync(
    getServerToolPath('python'),
    ['-m', 'dev.database', 'prepare'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
    },
  );
  if (status !== 0) {
    process.exit(1);
  }
}

function printInstructions() {
  const loginLines = testLogins.logins.map(
    ({ phone, description }) => `  ${phone.replace('+91', '')}  ${description}`,
  );
  console.log(`
Browser preview  http://localhost:${PREVIEW_PORT}
API console      http://localhost:${API_PORT}/docs
Metro            http://localhost:${METRO_PORT}

Test logins, all with the code ${testLogins.code}:
${loginLines.join('\n')}

Press Ctrl-C to stop.
`);
}

async function runProcesses() {
  const { concurrently } = await import('concurrently');
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `.venv/bin/uvicorn dev.main:app --port ${API_PORT} --reload --reload-dir dawakosh`,
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'metro',
        command: `react-native start --port ${METRO_PORT} --no-interactive`,
      },
      {
        name: 'preview',
        command: `vite --port ${PREVIEW_PORT} --strictPort`,
        env: { API_URL: `http://127.0.0.1:${API_PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  // concurrently has already printed which process failed.
  await result.catch(() => process.exit(1));
}

prepareDatabase();
printInstructions();
runProcesses();
