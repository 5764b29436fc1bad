export const hostel = {};
