export const roomDetail = {};
