import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { nativeServices } from '../src/services/native';
import type { Services } from '../src/services/types';
import { getApiUrl } from './apiUrl';
import { browserServices } from './browserServices';
import { patchBrowser } from './patchBrowser';

const isBrowser = Platform.OS === 'web';
if (isBrowser) patchBrowser();

const services: Services = {
  ...nativeServices,
  ...(isBrowser && browserServices),
  apiUrl: getApiUrl(),
};

registerRootComponent(() => createElement(App, { services }));
