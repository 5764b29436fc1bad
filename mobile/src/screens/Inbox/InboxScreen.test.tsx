import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { navigationRef } from '../../navigation/navigationRef';
import { signOut } from '../../stores/sessionActions';
import { buildAccount, buildBoard } from '../../testing/builders';
import { advanceTimeInAct, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { buildInboxEntry, buildInboxPage } from '../../testing/reportBuilders';
import { seedStores } from '../../testing/stores';
import { stubApi, type StubRequest } from '../../testing/stubApi';
import { InboxScreen } from './InboxScreen';

const PAGE = buildInboxPage([
  buildInboxEntry(),
  buildInboxEntry({ id: 'entry-2', kind: 'requestNew', room: null }),
]);

const neverAnswer = () => new Promise(() => undefined);

function renderInbox(routes: Parameters<typeof stubApi>[0], account = buildAccount()) {
  seedStores({ account, board: buildBoard() });
  const requests = stubApi(routes);
  renderWithProviders(<InboxScreen />);
  return requests;
}

it('shows a skeleton while loading', () => {
  renderInbox({ 'GET /notifications': neverAnswer });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('tells a housekeeper what an empty inbox will hold', async () => {
  renderInbox({ 'GET /notifications': buildInboxPage([]) }, buildAccount({ role: 'housekeeper' }));

  expect(await screen.findByText(/^New rooms and the answers/)).toBeOnTheScreen();
});

it('loads again from Retry after a failure', async () => {
  renderInbox({});
  await screen.findByText("Couldn't load this");
  stubApi({ 'GET /notifications': PAGE });

  await pressControl('Retry');

  expect(await screen.findByText('Dorm 1 is clean')).toBeOnTheScreen();
});

it('groups the entries by day', async () => {
  const entries = ['2027-01-10', '2027-01-10', '2027-01-09', '2026-03-02'].map((boardDate, index) =>
    buildInboxEntry({ id: `entry-${index}`, boardDate }),
  );
  renderInbox({ 'GET /notifications': buildInboxPage(entries) });
  await screen.findByText('Today');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Inbox', 'Today', 'Yesterday', 'Monday 2 March']);
});

it('loads the next page at the end of the list', async () => {
  const lastPage = buildInboxPage([buildInboxEntry({ id: 'entry-3', kind: 'assigned' })]);
  renderInbox({
    'GET /notifications': ({ params }: StubRequest) =>
      (params as { cursor: string | null }).cursor ? lastPage : { ...PAGE, nextCursor: 'next' },
  });
  await screen.findByText('Dorm 1 is clean');

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  expect(await screen.findByText('New work in Dorm 1')).toBeOnTheScreen();
});

describe('a tapped entry', () => {
  const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation(() => undefined);

  it('opens its room', async () => {
    renderInbox({ 'GET /notifications': PAGE, 'POST /notifications/read': neverAnswer });

    await pressControl(/Dorm 1 is clean/);

    await screen.findByText('1 unread');
    expect(navigate).toHaveBeenCalledWith('RoomDetail', { roomId: 'room-1' });
  });

  it('is the only one that is marked read', async () => {
    const requests = renderInbox({
      'GET /notifications': PAGE,
      'POST /notifications/read': neverAnswer,
    });

    await pressControl(/Dorm 1 is clean/);

    await screen.findByText('1 unread');
    expect(requests.at(-1)?.body).toEqual({ ids: ['entry-1'] });
  });
});

describe('"Mark all read"', () => {
  it('clears every unread mark before the server answers', async () => {
    renderInbox({ 'GET /notifications': PAGE, 'POST /notifications/read': neverAnswer });

    await pressControl('Mark all read');

    await screen.findByText('All caught up');
    await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Unread/ })).toEqual([]));
  });

  it('restores the marks and says why while offline', async () => {
    renderInbox({ 'GET /notifications': PAGE });
    await screen.findByText('2 unread');
    stubApi({});

    await pressControl('Mark all read');

    expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
    expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  });

  it('restores nothing for the next user when a sign-out interrupts it', async () => {
    renderInbox({
      'GET /notifications': PAGE,
      'POST /notifications/read': () => new Promise((resolve) => setTimeout(resolve, 5000, null)),
    });
    await pressControl('Mark all read');
    screen.unmount();
    await signOut();
    await advanceTimeInAct(5000);
    expect(queryClient.getQueryData(queryKeys.inbox)).toBeUndefined();
  });
});
