import type { Messages } from '../types';

export const building: Messages['building'] = {};
