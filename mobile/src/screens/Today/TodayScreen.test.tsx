import { act, screen } from '@testing-library/react-native';

import type { Bed } from '../../api/types';
import { refreshBoard } from '../../stores/boardStore';
import { buildAssignment, buildBeds, buildBoard, buildRoom } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderToday } from '../../testing/managerScreens';
import { getQueuedBedChanges } from '../../testing/stores';
import { stubApi } from '../../testing/stubApi';

const CLEAN = { cleanStatus: 'clean' } as const;
const MIXED_BEDS = buildBeds({
  A1: CLEAN,
  A2: { state: 'earlyCheckin' },
  B1: {},
  B2: { state: 'stayOver', stayOverNights: 3 },
});
const ENDED_DAY = { endsAt: '2000-01-01T00:00:00Z' };

const renderBeds = (beds: Record<string, Partial<Bed>>) =>
  renderToday(buildBoard({ beds: buildBeds(beds) }));

function getShownLabels(): string[] {
  return screen.queryAllByText(/^[AB][12]$/).map((label) => label.props.children);
}

describe('states', () => {
  test('shows a skeleton until the board arrives', () => {
    renderToday(null);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads a board that failed', async () => {
    renderToday(null);
    await act(refreshBoard);
    stubApi({ 'GET /board': buildBoard() });

    await pressControl('Retry');

    expect(await screen.findByText('Dorm 1')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the board and says that it is stale', async () => {
    renderToday(buildBoard());

    await act(refreshBoard);

    expect(screen.getByText(/^Not up to date/)).toBeOnTheScreen();
    expect(screen.getByText('Dorm 1')).toBeOnTheScreen();
  });

  test('a hostel without rooms leads to Building', async () => {
    renderToday(buildBoard({ rooms: [], beds: [] }));

    await pressControl('Set up the building');

    expect(screen.getByText('Route Building')).toBeOnTheScreen();
  });

  test('an earlier day is marked and has no bed ready', () => {
    renderToday(buildBoard({ beds: MIXED_BEDS, ...ENDED_DAY }));

    expect(screen.getByText(/an earlier day/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Ready 0' })).toBeOnTheScreen();
  });

  test('an earlier day offers no way to change a bed', () => {
    renderToday(buildBoard(ENDED_DAY));

    expect(screen.queryByRole('button', { name: /^(A1|Select|Assign|Set check)/ })).toBeNull();
  });
});

describe('summary', () => {
  test('the figure leaves out stay-overs', () => {
    renderToday(buildBoard({ beds: MIXED_BEDS }));

    expect(screen.getByRole('heading', { name: '1 of 3 clean' })).toBeOnTheScreen();
  });

  test.each([
    ['1 early check-in left, 2 beds unassigned', { beds: MIXED_BEDS }],
    ['4 beds to go, all assigned', { assignments: [buildAssignment()] }],
    ['Every bed is ready', { beds: buildBeds({ A1: CLEAN }) }],
  ])('the line reads "%s"', (expectedLine, overrides) => {
    renderToday(buildBoard(overrides));

    expect(screen.getByText(expectedLine)).toBeOnTheScreen();
  });
});

describe('room cards', () => {
  test('a partly assigned room names its holder and counts the rest', () => {
    const assignments = [buildAssignment({ bedIds: ['bed-1'] })];
    renderToday(buildBoard({ assignments }));

    const name = 'Dorm 1, 0 of 4 clean, Maria, 3 unassigned';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('notes and extra time are marked', () => {
    renderToday(
      buildBoard({ roomActivity: [{ roomId: 'room-1', noteCount: 2, extraMinutes: 30 }] }),
    );

    expect(screen.getByTestId('room-Dorm 1')).toHaveTextContent(/2 notes.*30 min extra/);
  });

  test('a stay-over shows its nights', () => {
    renderToday(buildBoard({ beds: MIXED_BEDS }));

    expect(screen.getByRole('button', { name: 'B2, stay-over, 3 nights' })).toBeOnTheScreen();
  });

  test('the header opens Room detail', async () => {
    renderToday(buildBoard());

    await pressControl(/^Dorm 1,/);

    expect(screen.getByText('Route RoomDetail room-1')).toBeOnTheScreen();
  });

  test('taps cycle a bed through the four states', async () => {
    renderBeds({ A1: { state: 'stayOver' } });

    for (let tap = 0; tap < 4; tap++) await pressControl(/^A1,/);

    expect(getQueuedBedChanges().map((change) => change.state)).toEqual([
      'toClean',
      'lateCheckout',
      'earlyCheckin',
      'stayOver',
    ]);
  });
});

describe('filters and search', () => {
  test.each([
    ['To do 2', ['A2', 'B1']],
    ['Unassigned 1', ['B1']],
    ['Ready 1', ['A1']],
  ])('"%s" shows only those beds', async (filterName, expectedLabels) => {
    const assignments = [buildAssignment({ bedIds: [MIXED_BEDS[1]!.id] })];
    renderToday(buildBoard({ beds: MIXED_BEDS, assignments }));

    await pressControl(filterName, 'radio');

    expect(getShownLabels()).toEqual(expectedLabels);
  });

  test('a bed stays in the filter while it is being cycled', async () => {
    renderToday(buildBoard({ beds: MIXED_BEDS }));
    await pressControl('To do 2', 'radio');

    await pressControl(/^A2, early check-in/);

    expect(screen.getByRole('button', { name: 'A2, stay-over' })).toBeOnTheScreen();
  });

  test('choosing the filter again drops a bed that was cycled out of it', async () => {
    renderToday(buildBoard({ beds: MIXED_BEDS }));
    await pressControl('To do 2', 'radio');
    await pressControl(/^A2,/);

    await pressControl('To do 1', 'radio');

    expect(getShownLabels()).toEqual(['B1']);
  });

  test('an empty filter leads back to all beds', async () => {
    renderToday(buildBoard());
    await pressControl('Ready 0', 'radio');

    await pressControl('Show all beds');

    expect(getShownLabels()).toHaveLength(4);
  });

  test.each([
    ['HABITACION', 4],
    ['  única ', 4],
    ['b2', 1],
    ['unica  a1', 1],
    ['attic', 0],
  ])('the search "%s" finds %i of the beds', async (query, expectedCount) => {
    renderToday(buildBoard({ rooms: [buildRoom({ name: 'Habitación Única' })] }));
    await pressControl('Search');

    fillFields({ 'Room or bed': query });

    expect(getShownLabels()).toHaveLength(expectedCount);
  });

  test('cancelling the search shows every bed again', async () => {
    renderToday(buildBoard());
    await pressControl('Search');
    fillFields({ 'Room or bed': 'b2' });

    await pressControl('Cancel');

    expect(getShownLabels()).toHaveLength(4);
  });
});
