// The processes that `npm run dev` and the end-to-end tests both run.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..', '..');
const SERVER_COMMAND = 'poetry -C server run python -m dev';

/** Exits with a one-line reason unless the server's packages, PostgreSQL and Redis are ready. */
function prepareServer(flags = '') {
  const options = { cwd: PROJECT_ROOT, shell: true };
  if (spawnSync('poetry -C server run python -c "import landside"', options).status !== 0) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  const { status } = spawnSync(`${SERVER_COMMAND} prepare ${flags}`, {
    ...options,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

/** Returns Valhalla, the API and the worker as commands for concurrently. */
function buildServerCommands({ apiUrl, apiPort, routingPort, apiHost, flags = '' }) {
  const trafficPath = path.join(PROJECT_ROOT, '.cache', `traffic-${routingPort}.tar`);
  const env = {
    ROUTING_URL: `http://127.0.0.1:${routingPort}`,
    TRAFFIC_EXTRACT_PATH: trafficPath,
    // The API serves the fake gateway, whose card form the app opens at this address too.
    CARD_GATEWAY_URL: `${apiUrl}/dev/card-gateway`,
  };
  return [
    {
      name: 'valhalla',
      command: `node dev/routing/serve.js --port ${routingPort} --traffic-extract "${trafficPath}"`,
    },
    { name: 'api', command: `${SERVER_COMMAND} api ${apiPort} --host ${apiHost} ${flags}`, env },
    { name: 'worker', command: `${SERVER_COMMAND} worker ${flags}`, env },
  ];
}

module.exports = { PROJECT_ROOT, SERVER_COMMAND, buildServerCommands, prepareServer };
