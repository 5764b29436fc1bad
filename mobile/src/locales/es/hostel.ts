import type { Messages } from '../types';

export const hostel: Messages['hostel'] = {};
