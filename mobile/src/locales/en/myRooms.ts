export const myRooms = {};
