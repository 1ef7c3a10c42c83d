import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../app/App.js';
import { createDevServices } from './createDevServices.js';
import { applyPageStyle } from './pageStyle.js';

const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
const { services, controls } = createDevServices(parameters);

// The end-to-end tests and the browser console drive the stand-ins through this object.
window.devControls = controls;
applyPageStyle(services.textSize.getFontScale());
registerRootComponent(() => <App services={services} />);
