const { spawnSync } = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Returns the virtual environment's interpreter, or exits when its packages are missing. */
function requirePythonPath() {
  if (spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status !== 0) {
    console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return PYTHON_PATH;
}

module.exports = { SERVER_DIRECTORY, requirePythonPath };
