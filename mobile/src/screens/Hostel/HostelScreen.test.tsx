import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { Hostel } from '../../api/types';
import { buildAccount, buildBed, buildBoard } from '../../testing/builders';
import { pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { HostelScreen } from './HostelScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function renderHostel(hostel: Partial<Hostel> = {}, board = buildBoard()) {
  seedStores({ account: buildAccount({ hostel }), board });
  renderWithProviders(<HostelScreen />);
}

test('Copy puts only the code on the clipboard', async () => {
  renderHostel();
  await pressControl('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

test('a failed copy is reported', async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('The clipboard is locked.'));
  renderHostel();
  await pressControl('Copy');
  expect(await screen.findByText(/^Couldn't copy/)).toBeOnTheScreen();
});

test('Share sends the code with the name of the hostel', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });
  renderHostel();
  await pressControl('Share');
  expect(share).toHaveBeenCalledWith({
    message: 'The Topsheet hostel code for Casa Azul is K7M2QX',
  });
});

test('a failed share suggests copying', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No activity found.'));
  renderHostel();
  await pressControl('Share');
  expect(await screen.findByText("Couldn't share. Try copying instead.")).toBeOnTheScreen();
});

test.each(['Building, 1 floor, 1 room, 4 beds', 'Team, 1 housekeeper, 1 manager'])(
  'a row reads "%s"',
  (name) => {
    renderHostel();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test('History counts the beds that someone cleaned, not the unused ones', () => {
  const beds = [
    buildBed({ cleanStatus: 'clean' }),
    buildBed({ id: 'bed-2', cleanStatus: 'clean', isUnused: true }),
  ];
  renderHostel({}, buildBoard({ beds }));
  expect(screen.getByText('1 bed cleaned today')).toBeOnTheScreen();
});

test('Maintenance is marked as paid on the free plan', () => {
  renderHostel();
  expect(screen.getByRole('button', { name: /^Maintenance.*Paid plans$/ })).toBeOnTheScreen();
});

test('a requested deletion shows its date', () => {
  renderHostel({ erasesAt: '2027-01-24T10:00:00Z' });
  expect(screen.getByRole('alert', { name: /24 January/ })).toBeOnTheScreen();
});
