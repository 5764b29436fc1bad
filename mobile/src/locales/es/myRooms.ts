import type { Messages } from '../types';

export const myRooms: Messages['myRooms'] = {};
