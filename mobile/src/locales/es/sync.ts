import type { Messages } from '../types';

export const sync: Messages['sync'] = {};
