const { runCommands } = require('../../dev/scripts/runCommands');
const { buildServerCommands, prepareServer } = require('../../dev/scripts/stack');
const { API_PORT, API_URL, ROUTING_PORT } = require('./addresses');

prepareServer('--e2e');
runCommands(
  buildServerCommands({
    apiUrl: API_URL,
    apiPort: API_PORT,
    routingPort: ROUTING_PORT,
    apiHost: '127.0.0.1',
    flags: '--e2e',
  }),
);
