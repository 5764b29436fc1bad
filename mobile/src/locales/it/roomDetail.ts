import type { Messages } from '../types';

export const roomDetail: Messages['roomDetail'] = {};
