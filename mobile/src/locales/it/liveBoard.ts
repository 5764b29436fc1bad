import type { Messages } from '../types';

export const liveBoard: Messages['liveBoard'] = {};
