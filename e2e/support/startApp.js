// Exports the dev entry as a static site, and serves it.
const { execSync } = require('node:child_process');
const http = require('node:http');
const path = require('node:path');
const serveFiles = require('serve-handler');

const { PROJECT_ROOT } = require('../../dev/scripts/stack');
const { API_URL, APP_PORT } = require('./addresses');

const devDirectory = path.join(PROJECT_ROOT, 'dev');
const outputDirectory = path.join(devDirectory, 'dist');

execSync(`npx expo export --platform web --no-minify`, {
  cwd: devDirectory,
  env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});
http
  .createServer((request, response) => serveFiles(request, response, { public: outputDirectory }))
  .listen(APP_PORT, '127.0.0.1');
