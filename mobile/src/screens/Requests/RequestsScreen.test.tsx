import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';

import type { RoomRequest } from '../../api/requests';
import type { ManagerTabParamList } from '../../navigation/types';
import {
  buildAccount,
  buildAssignment,
  buildBoard,
  buildLargeBoard,
  buildPerson,
  buildRoom,
} from '../../testing/builders';
import { pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { buildRoomRequest } from '../../testing/reportBuilders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { RequestsScreen } from './RequestsScreen';

const Tab = createBottomTabNavigator<ManagerTabParamList>();

const PENDING = buildRoomRequest({ message: 'I have time' });
const PENDING_ROUTES = { 'GET /requests': { pending: [PENDING], answered: [] } };
const ANSWER = { ...PENDING, resolvedBy: buildAccount().user, resolvedAt: '2027-01-10T09:40:00Z' };
const APPROVED: RoomRequest = { ...ANSWER, status: 'approved', approvedRoom: buildRoom() };

function renderRequests(
  routes: Parameters<typeof stubApi>[0],
  board = buildBoard(),
  requestId?: string,
) {
  seedStores({ board });
  const requests = stubApi(routes);
  renderWithProviders(
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Requests" component={RequestsScreen} initialParams={{ requestId }} />
    </Tab.Navigator>,
  );
  return requests;
}

async function rejectWithReason(reason: string): Promise<void> {
  await pressControl("Reject Maria's request");
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), reason);
  fireEvent.press(screen.getByLabelText('Reject'));
}

it('shows a skeleton while loading', () => {
  renderRequests({ 'GET /requests': () => new Promise(() => undefined) });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says so when no request is waiting', async () => {
  renderRequests({ 'GET /requests': { pending: [], answered: [] } });

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

it('explains why an old request does not open', async () => {
  renderRequests(PENDING_ROUTES, buildBoard(), 'unlisted-request');

  expect(await screen.findByText(/is no longer listed/)).toBeOnTheScreen();
});

it('shows a failure instead of the empty state', async () => {
  renderRequests({});

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText('No requests waiting')).toBeNull();
});

it('shows the work that the housekeeper has left', async () => {
  renderRequests(PENDING_ROUTES, buildBoard({ assignments: [buildAssignment()] }));

  expect(await screen.findByText(/^4 beds left/)).toBeOnTheScreen();
});

describe('approving', () => {
  it('commits the tapped room and moves the request to the answered ones', async () => {
    const requests = renderRequests({
      ...PENDING_ROUTES,
      'POST /requests/request-1/approve': APPROVED,
    });

    await pressControl("Approve Maria's request");
    await pressControl(/^Dorm 1,/);

    expect(await screen.findByText(/^Approved: Dorm 1/)).toBeOnTheScreen();
    expect(screen.queryByText('Choose a room')).toBeNull();
    expect(requests[1]?.body).toEqual({ roomId: 'room-1' });
  });

  it('names who has a room now', async () => {
    const tom = buildPerson({ id: 'housekeeper-2', displayName: 'Tom' });
    const assignments = [buildAssignment({ housekeeperId: tom.id })];
    renderRequests(PENDING_ROUTES, buildBoard({ people: [tom], assignments }));

    await pressControl("Approve Maria's request");

    expect(screen.getByText('4 to clean, Tom')).toBeOnTheScreen();
  });

  it('finds a room beyond the listed ones by search', async () => {
    renderRequests(PENDING_ROUTES, { ...buildLargeBoard(240), assignments: [] });
    await pressControl("Approve Maria's request");

    fireEvent.changeText(screen.getByLabelText('Search rooms'), 'dorm 40');

    expect(screen.getByText('Dorm 40')).toBeOnTheScreen();
  });

  it('keeps the picker open and says why while offline', async () => {
    renderRequests(PENDING_ROUTES);

    await pressControl("Approve Maria's request");
    await pressControl(/^Dorm 1,/);

    expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByText('Choose a room')).toBeOnTheScreen();
  });

  it("shows another manager's answer after a 409", async () => {
    const resolvedBy = buildPerson({ id: 'manager-2', displayName: 'Paolo' });
    renderRequests(PENDING_ROUTES);
    await pressControl("Approve Maria's request");
    stubApi({
      'POST /requests/request-1/approve': errorReply(409, 'request_already_resolved'),
      'GET /requests': { pending: [], answered: [{ ...APPROVED, resolvedBy }] },
    });

    await pressControl(/^Dorm 1,/);

    expect(await screen.findByText(/^Answered by Paolo/)).toBeOnTheScreen();
    expect(screen.getByText('Another manager already answered this request.')).toBeOnTheScreen();
  });
});

describe('rejecting', () => {
  it('sends the reason', async () => {
    const requests = renderRequests({
      ...PENDING_ROUTES,
      'POST /requests/request-1/reject': { ...ANSWER, status: 'rejected' },
    });

    await rejectWithReason(' All covered ');

    await screen.findByText(/^Rejected/);
    expect(requests[1]?.body).toEqual({ reason: 'All covered' });
  });

  it('keeps the reason after a failure', async () => {
    renderRequests(PENDING_ROUTES);

    await rejectWithReason('All covered');

    await screen.findByText(/^Can't reach the server/);
    expect(screen.getByDisplayValue('All covered')).toBeOnTheScreen();
  });
});
