// Builds both release bundles as the native builds do, and checks their contents and size.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles');
const MAX_BYTECODE_BYTES = 6_500_000;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(file, args) {
  execFileSync(file, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache outlives a change to babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  return bundlePath;
}

/** Returns the path of each module in the bundle, relative to the repository. */
function listSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative(ROOT_DIRECTORY, source));
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
  );
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function formatSize(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkBundle(platform) {
  const bundlePath = buildBundle(platform);
  const sources = listSources(bundlePath);
  const devSources = sources.filter(source =>
    source.startsWith(`dev${path.sep}`),
  );
  const { size } = statSync(compileBytecode(bundlePath));
  console.log(
    `${platform}: ${formatSize(size)} of Hermes bytecode, ${sources.length} modules, ${devSources.length} from dev/`,
  );

  // With another path format, the check for dev/ would pass without matching anything.
  if (!sources.includes('index.js')) {
    reportFailure(`The ${platform} source map does not list index.js.`);
  }
  if (devSources.length > 0) {
    reportFailure(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  }
  if (size > MAX_BYTECODE_BYTES) {
    reportFailure(
      `The ${platform} bytecode exceeds ${formatSize(MAX_BYTECODE_BYTES)}.`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkBundle);
