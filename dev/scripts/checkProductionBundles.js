// `npm run test:bundles`: exports the production entry, and fails if it holds development code.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const accounts = require('../accounts.json');
const { PROJECT_ROOT } = require('./stack');

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|testSupport)\/|\.test\.js$/;
const CREDENTIALS = [
  ...accounts.drivers.flatMap(({ email, password }) => [email, password]),
  accounts.operatorApiKey,
  accounts.flightFeedApiKey,
];

function checkBundle(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const bundle = fs.readFileSync(bundlePath);
  // These two prove that the checks below can see source paths and strings.
  assert.ok(sources.includes('/src/adapters/location.js'), `${bundlePath} lacks the adapters`);
  assert.ok(bundle.includes('Wrong email or password'), `${bundlePath} has no readable strings`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${bundlePath} contains development modules`);
  const credentials = CREDENTIALS.filter((credential) => bundle.includes(credential));
  assert.deepEqual(credentials, [], `${bundlePath} contains test logins`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Hermes publishes no bytecode compiler for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...platformArguments, ...bytecodeArguments],
  {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata } = require(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  console.log(`The ${platform} bundle has no fake and no test login.`);
}
