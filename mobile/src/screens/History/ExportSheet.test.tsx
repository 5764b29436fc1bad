import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, Reply, stubApi } from '../../testing/stubApi';
import { ExportSheet } from './ExportSheet';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const CSV = '\uFEFF"Attività"\r\n';
const shareFile = jest.fn();
const onClose = jest.fn();

function renderSheet({ reply = new Reply(200, CSV), decimalSeparator = '.' } = {}) {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode: 'en', decimalSeparator }]);
  seedStores({ services: { shareFile } });
  const requests = stubApi({ 'GET /history/export': reply });
  renderWithProviders(<ExportSheet today="2027-01-10" onClose={onClose} />);
  return requests;
}

async function exportSelection() {
  await pressControl(/^Export .* as CSV$/);
  await waitFor(() => expect(onClose).toHaveBeenCalled());
}

test("the share sheet gets the server's bytes unchanged", async () => {
  renderSheet();
  await exportSelection();
  const [file] = shareFile.mock.calls[0];
  expect(file.name).toBe('topsheet_2027-01-04_2027-01-10.csv');
  expect([...file.content]).toEqual([...new TextEncoder().encode(CSV)]);
});

test.each([
  ['This month', '2027-01-01', '2027-01-10'],
  ['Last month', '2026-12-01', '2026-12-31'],
])('"%s" exports %s to %s', async (preset, startDate, endDate) => {
  const requests = renderSheet();
  await pressControl(preset, 'radio');
  await exportSelection();
  expect(requests[0]?.params).toEqual({ startDate, endDate });
});

test.each([
  ['2 January 2027', '5 January 2027'],
  ['5 January 2027', '2 January 2027'],
])('picking %s and then %s exports the days between them', async (firstDay, secondDay) => {
  const requests = renderSheet();
  await pressControl(firstDay, 'checkbox');
  await pressControl(secondDay, 'checkbox');
  await exportSelection();
  expect(requests[0]?.params).toEqual({ startDate: '2027-01-02', endDate: '2027-01-05' });
});

test('a region with a decimal comma asks for semicolons', async () => {
  const requests = renderSheet({ decimalSeparator: ',' });
  await exportSelection();
  expect(requests[0]?.params).toMatchObject({ delimiter: ';' });
});

test('a range over the limit is named and cannot be exported', async () => {
  renderSheet();
  await pressControl('10 January 2027', 'checkbox');
  for (let monthCount = 0; monthCount < 12; monthCount++) await pressControl('Previous month');
  await pressControl('9 January 2026', 'checkbox');
  expect(screen.getByText('One export holds up to 366 days.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export 367 days as CSV' })).toBeDisabled();
});

test("a refused export shows the server's reason and shares nothing", async () => {
  renderSheet({ reply: errorReply(503, 'service_unavailable') });
  await pressControl('Export 7 days as CSV');
  expect(await screen.findByText(/^The server is busy/)).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});
