import type { Messages } from '../types';

export const requests: Messages['requests'] = {};
