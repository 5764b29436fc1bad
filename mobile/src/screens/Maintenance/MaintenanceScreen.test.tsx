import { screen, waitFor } from '@testing-library/react-native';

import type { Ticket, TicketStatus } from '../../api/tickets';
import { useDeviceStore } from '../../stores/deviceStore';
import { buildAccount } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { buildNote } from '../../testing/reportBuilders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi, type StubRequest } from '../../testing/stubApi';
import { MaintenanceScreen } from './MaintenanceScreen';

const UPDATE_ROUTE = 'PATCH /maintenance-tickets/ticket-1';

/** Serves one ticket, which updates change, and waits until the screen has listed its status. */
async function renderTicket(overrides: Partial<Ticket> = {}, routes = {}) {
  const ticket: Ticket = {
    id: 'ticket-1',
    status: 'open',
    description: null,
    updatedAt: '2027-01-10T09:00:00Z',
    roomName: 'Dorm 1',
    note: buildNote({ text: 'The tap drips', maintenance: true }),
    ...overrides,
  };
  const requests = stubApi({
    'GET /maintenance-tickets': ({ params }: StubRequest) => ({
      tickets: (params as { status: TicketStatus }).status === ticket.status ? [ticket] : [],
      counts: { open: 0, inProgress: 0, fixed: 0, [ticket.status]: 1 },
      nextPage: null,
    }),
    [UPDATE_ROUTE]: ({ body }: StubRequest) => Object.assign(ticket, body),
    ...routes,
  });
  renderWithProviders(<MaintenanceScreen />);
  await screen.findByRole('radio', { name: / 1$/ });
  await pressControl(/ 1$/, 'radio');
  await screen.findByRole('button', { name: /^Edit/ });
  return () => requests.filter(({ route }) => route === UPDATE_ROUTE).map(({ body }) => body);
}

beforeEach(() => seedStores({ account: buildAccount({ hostel: { plan: 'pro' } }) }));

test('the free plan shows the upgrade explanation and requests nothing', () => {
  seedStores();
  const requests = stubApi({});
  renderWithProviders(<MaintenanceScreen />);
  expect(screen.getByText('Maintenance comes with a paid plan')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a ticket shows its room, bed, photo, author and age', async () => {
  const occurredAt = '2027-01-10T10:00:00Z';
  await renderTicket({ note: buildNote({ bedLabel: 'A2', photoUrl: '/media/1', occurredAt }) });
  expect(screen.getByText('Dorm 1, bed A2')).toBeOnTheScreen();
  expect(screen.getByText('Maria, 2 hours ago')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo, Dorm 1, bed A2' })).toBeOnTheScreen();
});

test("a ticket's age follows the server's clock, not the phone's", async () => {
  useDeviceStore.setState({ clockOffsetMs: 3 * 3_600_000 });
  await renderTicket({ note: buildNote({ occurredAt: '2027-01-10T10:00:00Z' }) });
  expect(screen.getByText(/5 hours ago$/)).toBeOnTheScreen();
});

test('the ticket of an erased author says that its text is gone', async () => {
  await renderTicket({ note: buildNote({ text: null }) });
  expect(screen.getByText('Text deleted')).toBeOnTheScreen();
});

test.each([
  ['open', 'Start repair', 'In progress 1'],
  ['inProgress', 'Mark fixed', 'Fixed 1'],
  ['fixed', 'Reopen', 'Open 1'],
] as const)('one tap moves a ticket on from %s', async (status, action, expectedTab) => {
  await renderTicket({ status });
  await pressControl(`${action}, Dorm 1`);
  expect(await screen.findByRole('radio', { name: expectedTab })).toBeOnTheScreen();
});

test('a failed change is reported and leaves the ticket listed', async () => {
  await renderTicket({}, { [UPDATE_ROUTE]: errorReply(503, 'service_unavailable') });
  await pressControl('Start repair, Dorm 1');
  expect(await screen.findByText(/^The server is busy/)).toBeOnTheScreen();
  expect(screen.getByText('The tap drips')).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const getUpdates = await renderTicket();
  await pressControl('Edit, Dorm 1');
  fillFields({ Description: ' Plumber on Monday ' });
  await pressControl('Save');
  await screen.findByText('Plumber on Monday');
  expect(getUpdates()).toEqual([{ description: 'Plumber on Monday' }]);
});

test('an emptied description is removed', async () => {
  const getUpdates = await renderTicket({ description: 'Plumber on Monday' });
  await pressControl('Edit, Dorm 1');
  fillFields({ Description: '' });
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('Edit ticket')).toBeNull());
  expect(getUpdates()).toEqual([{ description: null }]);
});

test('a failed edit keeps the typed text', async () => {
  await renderTicket({}, { [UPDATE_ROUTE]: errorReply(503, 'service_unavailable') });
  await pressControl('Edit, Dorm 1');
  fillFields({ Description: 'Plumber on Monday' });
  await pressControl('Save');
  await screen.findByRole('alert');
  expect(screen.getByDisplayValue('Plumber on Monday')).toBeOnTheScreen();
});

test('a status without tickets says what appears there', async () => {
  await renderTicket();
  await pressControl('Fixed', 'radio');
  expect(await screen.findByText('Nothing fixed yet')).toBeOnTheScreen();
});

test('a failed load offers a retry instead of the empty state', async () => {
  renderWithProviders(<MaintenanceScreen />);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No open tickets')).toBeNull();
});
