import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { nativeServices } from './src/services/native';
import { definePushTask } from './src/sync/pushTask';

definePushTask(nativeServices);

registerRootComponent(() => createElement(App, { services: nativeServices }));
