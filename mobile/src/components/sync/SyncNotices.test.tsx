import { act } from '@testing-library/react-native';

import { addNotice, type Notice } from '../../stores/noticeStore';
import { buildBedsWrite } from '../../testing/builders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { showToast } from '../ui/showToast';
import { SyncNotices } from './SyncNotices';

jest.mock('../ui/showToast');

const expiredWrite = buildBedsWrite([{ bedId: 'bed-1', cleanStatus: 'clean' }], {
  rejections: [{ reason: 'expired', bedIds: ['bed-1'] }],
});

beforeEach(() => seedStores());

it.each<{ notice: Notice; expected: string }>([
  {
    notice: { kind: 'writeRejected', write: expiredWrite },
    expected: "Not saved: Dorm 1 (A1). The day had ended. It is kept in that day's history only.",
  },
  {
    notice: { kind: 'sessionEnded', waitingChangeCount: 1 },
    expected: 'You were signed out. 1 change stays on this phone until you sign in again.',
  },
  { notice: { kind: 'accountErased' }, expected: 'This account has been deleted.' },
])('shows one toast for $notice.kind', ({ notice, expected }) => {
  renderWithProviders(<SyncNotices />);
  act(() => addNotice(notice));
  expect(jest.mocked(showToast).mock.calls).toEqual([[expected, 'error']]);
});
