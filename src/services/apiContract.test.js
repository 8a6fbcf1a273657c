import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import openApi from '../../server/openapi.json';

const SOURCE_DIRECTORY = path.resolve('src');
// The path is optional, so that a call with no literal path is found and fails the test.
const CALL_PATTERN = /apiClient\s*\.(get|post|put|patch|delete)(?:Form)?\(\s*(?:['`](.+?)['`])?/g;

const formatOperation = (method, urlPath = '<path is not a literal>') =>
  `${method.toUpperCase()} ${urlPath.replace(/\$?\{.+?\}/g, '{}')}`;

function listCalledOperations() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(CALL_PATTERN)])
    .map(([, method, urlPath]) => formatOperation(method, urlPath));
}

const serverOperations = Object.entries(openApi.paths).flatMap(([urlPath, operations]) =>
  Object.keys(operations).map((method) => formatOperation(method, urlPath)),
);

test.each(listCalledOperations())('server/openapi.json has %s', (operation) => {
  expect(serverOperations).toContain(operation);
});
