import { registerRootComponent } from 'expo';
import { io } from 'socket.io-client';

import App from '../App';
import { startServices } from '../src/services/startServices';
import { createFakes } from './fakes';
import { FakeNotificationBanner } from './fakes/FakeNotificationBanner';
import { startRouteDriving } from './fakes/routeDriving';

const fakes = createFakes();
const adapters = { ...fakes, createSocket: io };

// Playwright and the browser console control the fakes through this global.
globalThis.landsideFakes = { ...fakes, routeDriving: startRouteDriving(fakes.location) };

startServices(adapters);
registerRootComponent(() => (
  <>
    <App adapters={adapters} />
    <FakeNotificationBanner fakes={fakes} />
  </>
));
