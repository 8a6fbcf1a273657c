// `npm run dev`, and with --device, `npm run dev:device`.
const os = require('node:os');

const { runCommands } = require('./runCommands');
const { SERVER_COMMAND, buildServerCommands, prepareServer } = require('./stack');

const apiPort = Number(process.env.DEV_BASE_PORT ?? 8000);
const routingPort = apiPort + 2;
const metroPort = apiPort + 81;
const isForDevice = process.argv.includes('--device');

function findLocalNetworkAddress() {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (networkInterface) return networkInterface.address;
  console.error('This computer has no local network address for a phone to reach.');
  process.exit(1);
}

const host = isForDevice ? findLocalNetworkAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${apiPort}`;
const metroArguments = isForDevice ? '--dev-client --lan' : 'dev --dev-client --localhost';

prepareServer();
console.log(
  isForDevice
    ? `Open the development build on your phone, and enter the URL http://${host}:${metroPort}`
    : `Open http://localhost:${metroPort} and sign in with a driver from dev/accounts.json.`,
);
runCommands([
  ...buildServerCommands({
    apiUrl,
    apiPort,
    routingPort,
    apiHost: isForDevice ? '0.0.0.0' : '127.0.0.1',
  }),
  { name: 'simulator', command: `${SERVER_COMMAND} simulator http://127.0.0.1:${apiPort}` },
  {
    name: 'app',
    command: `expo start ${metroArguments} --port ${metroPort}`,
    // Offline mode skips Expo's account and version checks, which development does not need.
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1' },
  },
]);
