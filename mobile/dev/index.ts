import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { nativeServices } from '../src/services/native';
import type { Services } from '../src/services/types';
import { getApiUrl } from './apiUrl';
import { browserServices } from './browserServices';
import { fakePushGateway } from './fakePushGateway';
import { patchBrowser } from './patchBrowser';

const isBrowser = Platform.OS === 'web';
if (isBrowser) patchBrowser();

const services: Services = {
  ...nativeServices,
  ...(isBrowser && browserServices),
  apiUrl: getApiUrl(),
  pushGateway: fakePushGateway,
};

registerRootComponent(() => createElement(App, { services }));
