import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const TRAFFIC_EXTRACT_PATH = path.join(ROOT_DIRECTORY, '.cache/routing-checks/traffic.tar');

function startProcess(command, commandArguments) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  async function readLine() {
    const { value, done } = await lines.next();
    if (done) throw new Error(`${command} ${commandArguments.join(' ')} exited`);
    return value;
  }
  return { child, readLine };
}

/** Starts Valhalla on `OSM_EXTRACT` and the server's route conversion in front of it. */
export async function startDirectionsProcess() {
  const engineArguments = ['--port', '0', '--traffic-extract', TRAFFIC_EXTRACT_PATH];
  const engine = startProcess(process.execPath, ['dev/routing/serve.js', ...engineArguments]);
  let routingUrl;
  while (!routingUrl) routingUrl = (await engine.readLine()).match(/listening on (\S+)/)?.[1];

  const pythonCommand = ['python', '-m', 'dev.print_directions', routingUrl];
  const converter = startProcess('poetry', ['-C', 'server', 'run', ...pythonCommand]);

  return {
    /** Resolves to a route response, or to null when `waypoints` is unroutable. */
    async fetchDirections(waypoints) {
      converter.child.stdin.write(`${JSON.stringify(waypoints)}\n`);
      return JSON.parse(await converter.readLine());
    },
    stop() {
      converter.child.stdin.end();
      engine.child.kill();
    },
  };
}
