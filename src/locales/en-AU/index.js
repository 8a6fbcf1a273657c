export { default as app } from './app.json';
export { default as common } from './common.json';
