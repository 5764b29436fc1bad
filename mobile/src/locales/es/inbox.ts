import type { Messages } from '../types';

export const inbox: Messages['inbox'] = {};
