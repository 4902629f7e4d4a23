const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Returns the path of a program in the server's virtual environment. */
function getServerToolPath(name) {
  const binDirectory = path.join(SERVER_DIRECTORY, '.venv/bin');
  if (!existsSync(path.join(binDirectory, 'uvicorn'))) {
    console.error(
      "The server's packages are not installed: run `poetry -C server install` first.",
    );
    process.exit(1);
  }
  return path.join(binDirectory, name);
}

/** Runs the server's Python and returns its output. Errors go to stderr. */
function runPython(args, environment) {
  return execFileSync(getServerToolPath('python'), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}

module.exports = { SERVER_DIRECTORY, getServerToolPath, runPython };
