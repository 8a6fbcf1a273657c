export { default as app } from './app.json';
export { default as common } from './common.json';
export { default as map } from './map.json';
export { default as guidance } from './guidance.json';
export { default as trip } from './trip.json';
