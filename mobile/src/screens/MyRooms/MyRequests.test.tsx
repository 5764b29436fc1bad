import { screen } from '@testing-library/react-native';

import type { RoomRequest } from '../../api/requests';
import { addRoomRequest } from '../../stores/writeActions';
import { useWriteQueueStore } from '../../stores/writeQueueStore';
import { buildRoom } from '../../testing/builders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { buildRoomRequest } from '../../testing/reportBuilders';
import { getQueuedWrites, seedHousekeeper } from '../../testing/stores';
import { stubApi } from '../../testing/stubApi';
import { MyRequests } from './MyRequests';

function renderRequests(requests: { pending?: RoomRequest[]; answered?: RoomRequest[] }) {
  stubApi({ 'GET /requests': { pending: [], answered: [], ...requests } });
  renderWithProviders(<MyRequests date="2027-01-10" />);
}

const resolvedAt = '2027-01-10T10:05:00Z';

beforeEach(() => seedHousekeeper());

it('names the room of an approved request', async () => {
  const approvedRoom = buildRoom({ name: 'Room 5' });
  renderRequests({
    answered: [buildRoomRequest({ status: 'approved', resolvedAt, approvedRoom })],
  });

  expect(await screen.findByText('Approved: Room 5')).toBeOnTheScreen();
});

it('shows the reason of a rejection', async () => {
  const rejectReason = 'Take your break';
  renderRequests({
    answered: [buildRoomRequest({ status: 'rejected', resolvedAt, rejectReason })],
  });

  expect(await screen.findByText('Reason: Take your break')).toBeOnTheScreen();
});

it('leaves out the answers of earlier days', async () => {
  renderRequests({
    pending: [buildRoomRequest()],
    answered: [
      buildRoomRequest({ id: 'old', status: 'rejected', resolvedAt: '2027-01-09T15:00:00Z' }),
    ],
  });

  await screen.findByText('Waiting for an answer');
  expect(screen.queryByText('Not approved')).toBeNull();
});

it('lists a request once while it is both queued and saved', async () => {
  addRoomRequest({ message: 'One more' });
  renderRequests({ pending: [buildRoomRequest({ idempotencyKey: getQueuedWrites()[0]?.id })] });

  await screen.findByText('Waiting for an answer');
  expect(screen.queryByText('Pending sync')).toBeNull();
});

it('offers to retry a draft', async () => {
  addRoomRequest({ message: 'One more' }, 'photo-1');
  const writes = getQueuedWrites().map((write) => ({ ...write, status: 'draft' as const }));
  useWriteQueueStore.setState({ writes });
  renderRequests({ pending: [buildRoomRequest()] });

  await screen.findByText('Waiting for an answer');
  expect(screen.getByRole('button', { name: 'Upload failed – retry' })).toBeOnTheScreen();
});
