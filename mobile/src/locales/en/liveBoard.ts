export const liveBoard = {};
