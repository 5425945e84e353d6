// Runs the server's Python with this script's arguments, in the server directory.
const { spawn } = require('node:child_process');
const { SERVER_DIRECTORY, requirePythonPath } = require('./serverEnvironment');

const python = spawn(requirePythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
python.on('exit', exitCode => process.exit(exitCode ?? 1));
process.on('SIGTERM', () => python.kill('SIGTERM'));
process.on('SIGINT', () => python.kill('SIGTERM'));
