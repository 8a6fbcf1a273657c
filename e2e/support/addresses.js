// Apart from those of `npm run dev`, so that both can run at once.
const API_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);
const APP_PORT = API_PORT + 1;
const ROUTING_PORT = API_PORT + 2;

module.exports = {
  API_PORT,
  APP_PORT,
  ROUTING_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
};
