import openApi from '../../../server/openapi.json';
import { findInSourceFiles } from '../../../testSupport/sourceFiles';

// The path is optional, so that a call with no literal path is found and fails the test.
const CALL_PATTERN = /apiClient\s*\.(get|post|put|patch|delete)(?:Form)?\(\s*(?:['`](.+?)['`])?/g;

const SCHEMA_PATTERN = /(?:Schemas|\['schemas'\])\['(.+?)'\]/g;
const OPERATION_ID_PATTERN = /\.operations\['(.+?)'\]/g;

const formatOperation = (method, urlPath = '<path is not a literal>') =>
  `${method.toUpperCase()} ${urlPath.replace(/\$?\{.+?\}/g, '{}')}`;

function listCalledOperations() {
  return findInSourceFiles('src', CALL_PATTERN).map(([, method, urlPath]) =>
    formatOperation(method, urlPath),
  );
}

function listTypeNames(pattern) {
  return [...new Set(findInSourceFiles('src', pattern).map(([, name]) => name))];
}

const serverOperations = Object.entries(openApi.paths).flatMap(([urlPath, operations]) =>
  Object.keys(operations).map((method) => formatOperation(method, urlPath)),
);

test.each(listCalledOperations())('server/openapi.json has %s', (operation) => {
  expect(serverOperations).toContain(operation);
});

test.each(listTypeNames(SCHEMA_PATTERN))('server/openapi.json has the schema %s', (name) => {
  expect(openApi.components.schemas).toHaveProperty([name]);
});

test.each(listTypeNames(OPERATION_ID_PATTERN))(
  'server/openapi.json has the operationId %s',
  (id) => {
    const operations = Object.values(openApi.paths).flatMap(Object.values);

    expect(operations.map(({ operationId }) => operationId)).toContain(id);
  },
);
