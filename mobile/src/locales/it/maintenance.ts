import type { Messages } from '../types';

export const maintenance: Messages['maintenance'] = {};
