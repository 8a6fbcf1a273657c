const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { VALHALLA_VERSION } = require('@valhallajs/valhallajs');

const { formatBoundaryXml, formatRoadsXml } = require('./osmXml');
const { buildRoadNetwork } = require('./roadNetwork');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/routing');
const VALHALLA_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/valhalla');
const TRAFFIC_EXTRACT_NAME = 'traffic.tar';

/** Returns the configuration as JSON. The package's `getConfig` fails in version 3.9.2. */
function createEngineConfig(tileDirectory, trafficExtractPath) {
  const args = [
    'build_config',
    '--logging-type=',
    `--mjolnir-tile-dir=${path.join(tileDirectory, 'tiles')}`,
    `--mjolnir-tile-extract=${path.join(tileDirectory, 'tiles.tar')}`,
    `--mjolnir-admin=${path.join(tileDirectory, 'admin.sqlite')}`,
    `--mjolnir-traffic-extract=${trafficExtractPath}`,
    // With the default of 0, a matrix request ignores live speeds.
    '--service-limits-max-timedep-distance-matrix=200000',
  ];
  return execFileSync(VALHALLA_CLI_PATH, args, { encoding: 'utf8' });
}

function buildTiles(outputDirectory, source) {
  const runValhalla = (command, ...args) =>
    execFileSync(VALHALLA_CLI_PATH, [command, '--config', 'config.json', ...args], {
      cwd: outputDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const writeFile = (name, content) => fs.writeFileSync(path.join(outputDirectory, name), content);
  const trafficExtractPath = path.join(outputDirectory, TRAFFIC_EXTRACT_NAME);

  writeFile('config.json', createEngineConfig(outputDirectory, trafficExtractPath));
  writeFile('boundary.osm', formatBoundaryXml());
  writeFile(source.name, source.content);
  runValhalla('build_admins', 'boundary.osm');
  runValhalla('build_tiles', source.name);
  runValhalla('build_extract', '--with-traffic');
  for (const name of ['config.json', 'tiles', source.name]) {
    fs.rmSync(path.join(outputDirectory, name), { recursive: true });
  }
}

function readSource(osmExtractPath) {
  return osmExtractPath
    ? { name: path.basename(osmExtractPath), content: fs.readFileSync(osmExtractPath) }
    : { name: 'roads.osm', content: formatRoadsXml(buildRoadNetwork()) };
}

/** Returns the cache directory of the tiles for `osmExtractPath`, or for the generated network. */
function getTileDirectory(osmExtractPath) {
  const source = readSource(osmExtractPath);
  const hash = createHash('sha256').update(VALHALLA_VERSION).update(formatBoundaryXml());
  const tileDirectory = path.join(CACHE_DIRECTORY, hash.update(source.content).digest('hex'));
  if (fs.existsSync(tileDirectory)) return tileDirectory;

  console.log(`Building routing tiles from ${source.name}`);
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const buildDirectory = fs.mkdtempSync(path.join(CACHE_DIRECTORY, 'build-'));
  try {
    buildTiles(buildDirectory, source);
    fs.renameSync(buildDirectory, tileDirectory);
  } catch (error) {
    // The rename is atomic. ENOTEMPTY means that a concurrent process published the same tiles.
    if (error.code !== 'ENOTEMPTY') throw error;
  } finally {
    fs.rmSync(buildDirectory, { recursive: true, force: true });
  }
  return tileDirectory;
}

/** Returns Valhalla's configuration, after writing an empty traffic extract to its path. */
function prepareEngineConfig({ osmExtractPath, trafficExtractPath }) {
  const tileDirectory = getTileDirectory(osmExtractPath);
  fs.mkdirSync(path.dirname(trafficExtractPath), { recursive: true });
  fs.copyFileSync(path.join(tileDirectory, TRAFFIC_EXTRACT_NAME), trafficExtractPath);
  return createEngineConfig(tileDirectory, trafficExtractPath);
}

module.exports = { prepareEngineConfig };
