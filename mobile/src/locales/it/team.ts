import type { Messages } from '../types';

export const team: Messages['team'] = {};
