import { getBedIds, Hostel, type Language } from './hostel';

const FLOOR_NAMES: Record<Language, [string, string, string]> = {
  en: ['Ground floor', 'First floor', 'Second floor'],
  it: ['Piano terra', 'Primo piano', 'Secondo piano'],
  es: ['Planta baja', 'Primera planta', 'Segunda planta'],
};

const INSTRUCTIONS: Record<Language, string> = {
  en: 'Change curtains',
  it: 'Cambiare le tende',
  es: 'Cambiar las cortinas',
};

const CLEAN = { cleanStatus: 'clean' } as const;

function createBunkLabels(bunkLetters: string): string[] {
  return [...bunkLetters].flatMap((letter) => [`${letter}1`, `${letter}2`]);
}

export type SampleHostel = Awaited<ReturnType<typeof createSampleHostel>>;

/** A free-plan hostel in mid-morning, with a room in each stage of cleaning. */
export async function createSampleHostel(language: Language) {
  const hostel = await Hostel.signUp(language);

  const [groundName, firstName, secondName] = FLOOR_NAMES[language];
  const floors = {
    ground: await hostel.addFloor(groundName),
    first: await hostel.addFloor(firstName),
    second: await hostel.addFloor(secondName),
  };
  const rooms = {
    dorm1: await hostel.addRoom(floors.ground, 'Dorm 1', createBunkLabels('ABCD')),
    dorm2: await hostel.addRoom(floors.ground, 'Dorm 2', createBunkLabels('AB')),
    room3: await hostel.addRoom(floors.ground, 'Room 3'),
    dorm4: await hostel.addRoom(floors.first, 'Dorm 4', createBunkLabels('ABC')),
    room5: await hostel.addRoom(floors.first, 'Room 5'),
    room6: await hostel.addRoom(floors.first, 'Room 6'),
    dorm7: await hostel.addRoom(floors.second, 'Dorm 7', createBunkLabels('ABCDE')),
    room8: await hostel.addRoom(floors.second, 'Room 8'),
  };
  const { dorm1, dorm2, room3, dorm4, room6, dorm7, room8 } = rooms;

  const [maria, tomas, amina] = await Promise.all([
    hostel.addHousekeeper('Maria Kovač', 'maria.k'),
    hostel.addHousekeeper('Tomás Rey', 'tomas.r'),
    hostel.addHousekeeper('Amina Diallo', 'amina.d'),
  ]);

  const stayOverIds = [
    ...getBedIds(dorm1, ['B1', 'D2']),
    ...getBedIds(dorm7, ['A1', 'A2', 'C1']),
    ...getBedIds(room6),
  ];
  await hostel.setBeds(stayOverIds, { state: 'stayOver' });
  await hostel.setBeds([...getBedIds(dorm1, ['C2']), ...getBedIds(room8)], {
    state: 'lateCheckout',
  });
  await hostel.setBeds([...getBedIds(dorm1, ['B2']), ...getBedIds(dorm4, ['A2'])], {
    state: 'earlyCheckin',
  });

  await hostel.assignRoom(maria, dorm1, { instructions: INSTRUCTIONS[language] });
  await hostel.assignRoom(maria, room3);
  await hostel.assignRoom(maria, dorm4, { bedLabels: ['A1', 'A2'] });
  await hostel.assignRoom(tomas, dorm2);
  await hostel.assignRoom(tomas, dorm4, { bedLabels: ['B1', 'B2', 'C1', 'C2'] });
  await hostel.assignRoom(amina, room8);

  await hostel.setBeds(getBedIds(dorm1, ['A1', 'A2']), CLEAN, maria);
  await hostel.setBeds([...getBedIds(dorm2), ...getBedIds(dorm4, ['B1'])], CLEAN, tomas);

  return { hostel, manager: hostel.manager, floors, rooms, maria, tomas, amina };
}
