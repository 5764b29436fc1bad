import { expect, test } from '../support/fixtures';

const BED_LABELS = ['A1', 'A2', 'B1', 'B2'];

test('acceptance check 2: three beds to clean and one stay-over show the room at 0/3', async ({
  hostel,
  openPhone,
}) => {
  await hostel.addRoom(await hostel.addFloor('Ground floor'), 'Dorm 1', BED_LABELS);
  const manager = await openPhone(hostel.manager);

  await manager.tapButton('Select beds');
  for (const label of ['A1', 'A2', 'B1']) {
    await manager.getByRole('checkbox', `${label}, to clean, not cleaned`).tap();
  }
  await manager.tapButton('To clean');
  await manager.longPress(manager.getButton(/^B2,/));
  await manager.getByRole('radio', 'Stay-over').tap();

  await expect(manager.getRoomCard('Dorm 1').getByText('0/3')).toBeVisible();
  await expect
    .poll(async () => (await hostel.getBoard()).beds.map((bed) => bed.state))
    .toEqual(['toClean', 'toClean', 'toClean', 'stayOver']);
});

test("acceptance check 4: an assigned room and its instruction reach the housekeeper's list within 3 s", async ({
  hostel,
  openPhone,
}) => {
  await hostel.addRoom(await hostel.addFloor('Ground floor'), 'Dorm 1', BED_LABELS);
  const housekeeper = await openPhone(await hostel.addHousekeeper('Maria'));
  await expect(housekeeper.getText('No rooms assigned yet.')).toBeVisible();
  const manager = await openPhone(hostel.manager);

  await manager.tapButton('Assign');
  await manager.getByRole('checkbox', /^Dorm 1,/).tap();
  await manager.tapButton('Assign 4 beds');
  await manager.fillField('Instructions (optional)', 'Change curtains');
  await Promise.all([
    manager.page.waitForResponse('**/assignments'),
    manager.tapButton('Assign to Maria'),
  ]);

  await expect(housekeeper.getRoomCard('Dorm 1')).toContainText('Change curtains', {
    timeout: 3000,
  });
});

test('acceptance check 6: a housekeeper who holds one bed sees only that bed and its room', async ({
  hostel,
  openPhone,
}) => {
  const floor = await hostel.addFloor('Ground floor');
  await hostel.addRoom(floor, 'Dorm 1', BED_LABELS);
  await hostel.addRoom(floor, 'Dorm 2', BED_LABELS);
  const maria = await hostel.addHousekeeper('Maria');
  const manager = await openPhone(hostel.manager);
  await manager.tapButton('Assign');
  await manager.getRoomCard('Dorm 2').getByRole('checkbox', { name: /^A1,/ }).tap();
  await manager.tapButton('Assign 1 bed');
  await manager.tapButton('Assign to Maria');
  await expect(manager.getText('1 bed assigned to Maria')).toBeVisible();

  const housekeeper = await openPhone(maria);

  const rooms = housekeeper.page.getByTestId(/^room-/);
  await expect(rooms).toHaveText([/Dorm 2/]);
  await expect(rooms.getByRole('button', { name: /^[AB][12],/ })).toHaveText([/A1/]);
});

test("a tap on one manager's phone appears on another's", async ({ sample, openPhone }) => {
  const firstPhone = await openPhone(sample.manager);
  const secondPhone = await openPhone(sample.manager);
  await expect(secondPhone.getButton('D1, to clean, not cleaned').first()).toBeVisible();

  await firstPhone.getRoomCard('Dorm 1').getByRole('button', { name: /^D1,/ }).tap();

  await expect(secondPhone.getButton('D1, late check-out, not cleaned')).toBeVisible();
});

test('the bed menu leads to a reassignment that both housekeepers see', async ({
  sample,
  openPhone,
}) => {
  const maria = await openPhone(sample.maria);
  const amina = await openPhone(sample.amina);
  const manager = await openPhone(sample.manager);

  await manager.longPress(manager.getRoomCard('Dorm 1').getByRole('button', { name: /^D1,/ }));
  await manager.tapButton('Assign, Assigned to Maria Kovač');
  await manager.getByRole('radio', /^Amina Diallo/).tap();
  await manager.tapButton('Assign to Amina Diallo');

  await expect(amina.getButton(/^D1,/)).toBeVisible();
  await expect(maria.getButton(/^D1,/)).toBeHidden();
  await expect(manager.page.getByRole('dialog')).toHaveCount(0);
});
