import { registerRootComponent } from 'expo';

import App from './App';
import { adapters } from './src/adapters';
import { startServices } from './src/services/startServices';

startServices(adapters);
registerRootComponent(() => <App adapters={adapters} />);
