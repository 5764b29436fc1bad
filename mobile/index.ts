import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { nativeServices } from './src/services/native';
import { definePushTask } from './src/sync/pushTask';

definePushTask(nativeServices);

if (!nativeServices.apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API at build time.');
}

registerRootComponent(() => createElement(App, { services: nativeServices }));
