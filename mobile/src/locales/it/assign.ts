import type { Messages } from '../types';

export const assign: Messages['assign'] = {};
