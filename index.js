import { registerRootComponent } from 'expo';

import { App } from './app/App.js';
import { createDeviceServices } from './device/createDeviceServices.js';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
