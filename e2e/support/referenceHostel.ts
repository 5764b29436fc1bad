/** A mid-sized hostel: 140 beds in 14 dorms and 10 one-bed private rooms, on 4 floors. */
export const REFERENCE_FLOORS = [
  { name: 'Ground floor', dormSizes: [12, 10, 8], privateRoomCount: 2 },
  { name: 'First floor', dormSizes: [12, 10, 8, 6], privateRoomCount: 3 },
  { name: 'Second floor', dormSizes: [12, 10, 10, 8], privateRoomCount: 2 },
  { name: 'Third floor', dormSizes: [10, 8, 6], privateRoomCount: 3 },
];

export const REFERENCE_HOUSEKEEPERS = [
  'Maria Kovač',
  'Tomás Rey',
  'Amina Diallo',
  'Olena Bondar',
  'Luca Ferri',
  'Mei Lin',
];
