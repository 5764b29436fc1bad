import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Bed } from '../../api/types';
import { refreshBoard } from '../../stores/boardStore';
import { buildBeds, buildBoard } from '../../testing/builders';
import { pressControl } from '../../testing/interactions';
import { renderToday } from '../../testing/managerScreens';
import { getQueuedBedChanges } from '../../testing/stores';
import { stubApi } from '../../testing/stubApi';

const CLEANED = {
  cleanStatus: 'clean',
  cleanedById: 'housekeeper-1',
  cleanedAt: '2027-01-10T10:12:00Z',
} as const;

function openBedMenu(bed: Partial<Bed> = {}): void {
  renderToday(buildBoard({ beds: buildBeds({ A1: bed, A2: {} }) }));
  fireEvent(screen.getByRole('button', { name: /^A1,/ }), 'longPress');
}

function selectRoom(beds: Record<string, Partial<Bed>>): void {
  renderToday(buildBoard({ beds: buildBeds(beds) }));
  fireEvent(screen.getByRole('button', { name: /^Dorm 1,/ }), 'longPress');
}

describe('bed menu', () => {
  test('sets a state directly', async () => {
    openBedMenu();

    await pressControl('Early check-in', 'radio');

    expect(getQueuedBedChanges()).toEqual([{ bedId: 'bed-A1', state: 'earlyCheckin' }]);
  });

  test.each([
    ['Mark clean', {}, { cleanStatus: 'clean' }],
    ['Already clean', {}, { isUnused: true }],
    ['Clean again', CLEANED, { cleanStatus: 'pending' }],
  ])('"%s" writes at once', async (action, bed, expectedValue) => {
    openBedMenu(bed);

    await pressControl(new RegExp(`^${action}`));

    expect(getQueuedBedChanges()).toEqual([{ bedId: 'bed-A1', ...expectedValue }]);
  });

  test('says who cleaned the bed and when', () => {
    openBedMenu(CLEANED);

    expect(screen.getByText('Dorm 1, Cleaned by Maria at 10:12')).toBeOnTheScreen();
  });

  test('"Already clean" writes nothing for a bed that ended yesterday dirty until confirmed', async () => {
    openBedMenu({ wasDirtyYesterday: true });

    await pressControl(/^Already clean/);
    expect(getQueuedBedChanges()).toEqual([]);
    await pressControl('Yes, it is clean');

    expect(getQueuedBedChanges()).toEqual([{ bedId: 'bed-A1', isUnused: true }]);
  });

  test('closes when the bed is deleted', async () => {
    openBedMenu();
    stubApi({ 'GET /board': buildBoard({ revision: 2, beds: buildBeds({ A2: {} }) }) });

    await act(refreshBoard);

    expect(screen.queryByRole('radio', { name: 'Stay-over' })).toBeNull();
  });
});

describe('bulk bar', () => {
  test('sets the state of the selected beds only', async () => {
    renderToday(buildBoard({ beds: buildBeds({ A1: {}, A2: {}, B1: {} }) }));
    await pressControl('Select beds');
    await pressControl(/^A1,/, 'checkbox');
    await pressControl(/^B1,/, 'checkbox');

    await pressControl('Stay-over');

    expect(getQueuedBedChanges()).toEqual([
      { bedId: 'bed-A1', state: 'stayOver' },
      { bedId: 'bed-B1', state: 'stayOver' },
    ]);
  });

  test("a long press on a room selects the room's beds", () => {
    selectRoom({ A1: {}, A2: {} });

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('a floor is selected with one tap', async () => {
    renderToday(buildBoard());
    await pressControl('Select beds');

    await pressControl('Select all: Ground floor');

    expect(screen.getByText('4 selected')).toBeOnTheScreen();
  });

  test('an action ends the selection', async () => {
    selectRoom({ A1: {}, A2: {} });

    await pressControl('Late check-out');

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  test.each([
    ['Mark clean', ['bed-A2']],
    ['Already clean', ['bed-A2', 'bed-B1']],
    ['Clean again', ['bed-A1']],
  ])('"%s" changes only the beds that it applies to', async (action, expectedIds) => {
    selectRoom({ A1: CLEANED, A2: {}, B1: { state: 'stayOver' } });

    await pressControl(action);

    expect(getQueuedBedChanges().map((change) => change.bedId)).toEqual(expectedIds);
  });

  test('"Already clean" names only the beds that ended yesterday dirty', async () => {
    selectRoom({ A1: { wasDirtyYesterday: true }, A2: {}, B1: { wasDirtyYesterday: true } });

    await pressControl('Already clean');

    expect(screen.getByText('A1 and B1')).toBeOnTheScreen();
  });
});
