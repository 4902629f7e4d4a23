// Builds both production bundles and compiles them to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_PATH_PATTERN = /^(dev|e2e|server|__tests__)\//;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command, args) {
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function assertNoDevelopmentModules(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`,
    );
  }
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  // Gradle and Xcode also leave minification to Hermes.
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentModules(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sizeInMegabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${bytecodePath}: ${sizeInMegabytes.toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
