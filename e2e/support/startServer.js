const { runCommands } = require('../../dev/scripts/runCommands');
const { buildServerCommands, prepareServer } = require('../../dev/scripts/stack');
const { API_PORT, ROUTING_PORT } = require('./addresses');

prepareServer('--e2e');
runCommands(
  buildServerCommands({
    apiPort: API_PORT,
    routingPort: ROUTING_PORT,
    apiHost: '127.0.0.1',
    flags: '--e2e',
  }),
);
