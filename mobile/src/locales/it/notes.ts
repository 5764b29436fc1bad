import type { Messages } from '../types';

export const notes: Messages['notes'] = {};
