import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { PendingWrite } from '../../domain/pendingWrite';
import { useConnectionStore } from '../../stores/connectionStore';
import { useWriteQueueStore } from '../../stores/writeQueueStore';
import { buildBedsWrite, buildWrite } from '../../testing/builders';
import { tapButton } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { getQueuedWrites, seedStores } from '../../testing/stores';
import { SyncStatus } from './SyncStatus';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('../ui/showToast');

const cleanings = ['bed-1', 'bed-2'].map((bedId) => ({ bedId, cleanStatus: 'clean' as const }));
const rejectedNote = buildWrite(
  { kind: 'note', roomName: 'Dorm 1', body: { roomId: 'room-1', text: 'The tap drips' } },
  { id: 'note', status: 'rejected', rejections: [{ reason: 'forbidden', bedIds: [] }] },
);
const rejectedCleaning = buildBedsWrite(cleanings, {
  status: 'rejected',
  rejections: [{ reason: 'superseded', bedIds: ['bed-2'] }],
});
const draft = buildWrite(
  { kind: 'request', body: {} },
  { status: 'draft', photo: { id: 'photo-1', url: null, failureCount: 4 } },
);

function openSheet(...writes: PendingWrite[]): void {
  useWriteQueueStore.setState({ writes });
  renderWithProviders(<SyncStatus />);
  tapButton(`${writes.length} not saved`);
}

beforeEach(() => seedStores());

describe('the pill', () => {
  beforeEach(() => useWriteQueueStore.setState({ writes: [buildBedsWrite(cleanings)] }));

  it('is absent during an ordinary online write', () => {
    renderWithProviders(<SyncStatus />);
    expect(screen.queryByText(/change|offline/i)).toBeNull();
  });

  it.each([
    ['en', 'Offline, 2 changes waiting'],
    ['it', 'Offline, 2 in attesa'],
    ['es', 'Sin conexión, 2 cambios pendientes'],
  ] as const)('counts the waiting changes offline in %s', (language, expected) => {
    useConnectionStore.setState({ isOnline: false });
    renderWithProviders(<SyncStatus />, { language });
    expect(screen.getByText(expected)).toBeVisible();
  });

  it('says that a delayed queue is being sent', () => {
    useWriteQueueStore.setState({ isDelayed: true });
    renderWithProviders(<SyncStatus />);
    expect(screen.getByText('Sending 2 changes')).toBeVisible();
  });
});

describe('the "Not saved" sheet', () => {
  it('names only the beds that did not count, with the reason', () => {
    openSheet(rejectedCleaning);
    expect(screen.getByText('Dorm 1 (A2)')).toBeVisible();
    expect(screen.getByText(/Someone made a newer change/)).toBeVisible();
  });

  it('shows and copies the text of a refused note', async () => {
    openSheet(rejectedNote);
    expect(screen.getByText('The tap drips')).toBeVisible();
    tapButton('Copy text');
    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('The tap drips'));
  });

  it('closes when its last entry is dismissed', () => {
    openSheet(rejectedNote);
    tapButton('Dismiss');
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('keeps a draft when all is dismissed', () => {
    openSheet(rejectedNote, rejectedCleaning, { ...draft, id: 'draft' });
    tapButton('Dismiss all');
    expect(getQueuedWrites()).toMatchObject([{ status: 'draft' }]);
  });

  it.each([
    ['Upload failed – retry', { id: 'photo-1', failureCount: 0 }],
    ['Send without photo', null],
  ])('queues a draft again on "%s"', (label, photo) => {
    openSheet(draft);
    tapButton(label);
    expect(getQueuedWrites()).toMatchObject([{ status: 'queued', photo }]);
  });

  it('discards a blocking write only after a confirmation', async () => {
    openSheet(buildBedsWrite(cleanings, { serverErrorCount: 5 }));
    tapButton('Discard');
    expect(getQueuedWrites()).toHaveLength(1);
    const confirmation = within(screen.getByLabelText('Discard this?'));
    fireEvent.press(confirmation.getByRole('button', { name: 'Discard' }));
    await waitFor(() => expect(getQueuedWrites()).toEqual([]));
  });
});
