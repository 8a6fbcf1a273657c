import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Every match of the global `pattern` in the modules below `directory`, tests excluded. */
export function findInSourceFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(pattern)]);
}
