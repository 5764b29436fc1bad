import type { Messages } from '../types';

export const history: Messages['history'] = {};
