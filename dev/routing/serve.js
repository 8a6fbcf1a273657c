// Serves Valhalla's HTTP API on loopback. The npm package has the engine but no HTTP server.
const http = require('node:http');
const path = require('node:path');
const { text: readText } = require('node:stream/consumers');
const { parseArgs } = require('node:util');

const { Actor } = require('@valhallajs/valhallajs');

const { prepareEngineConfig } = require('./tiles');

const USAGE = 'Usage: [OSM_EXTRACT=FILE] node dev/routing/serve.js --port N --traffic-extract FILE';
// Longer than a client keeps an idle connection, so that none is closed while being reused.
const KEEP_ALIVE_TIMEOUT_MS = 60_000;
const ACTOR_METHODS = new Map([
  ['/locate', 'locate'],
  ['/route', 'route'],
  ['/sources_to_targets', 'matrix'],
  ['/status', 'status'],
  ['/trace_attributes', 'traceAttributes'],
]);

async function callActor(actor, request) {
  const method = ACTOR_METHODS.get(request.url);
  if (!method) return [404, { error: `Unknown path ${request.url}` }];
  try {
    return [200, await actor[method]((await readText(request)) || '{}')];
  } catch (error) {
    return [error.httpCode ?? 500, { error_code: error.code, error: error.message }];
  }
}

function main() {
  const { values } = parseArgs({
    options: { port: { type: 'string' }, 'traffic-extract': { type: 'string' } },
  });
  if (!values.port || !values['traffic-extract']) throw new Error(USAGE);

  const config = prepareEngineConfig({
    osmExtractPath: process.env.OSM_EXTRACT,
    trafficExtractPath: path.resolve(values['traffic-extract']),
  });
  const actor = new Actor(config);
  const server = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    async (request, response) => {
      const [statusCode, body] = await callActor(actor, request);
      response.statusCode = statusCode;
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(body));
    },
  );
  server.listen(Number(values.port), '127.0.0.1', () => {
    console.log(`Valhalla is listening on http://127.0.0.1:${server.address().port}`);
  });
}

main();
