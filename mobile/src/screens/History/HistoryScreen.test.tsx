import { screen } from '@testing-library/react-native';

import type { DayHistory } from '../../api/history';
import { buildBoard, buildPerson } from '../../testing/builders';
import { pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { buildNote } from '../../testing/reportBuilders';
import { seedStores } from '../../testing/stores';
import { stubApi, type StubRequest } from '../../testing/stubApi';
import { HistoryScreen } from './HistoryScreen';

const TODAY: DayHistory = {
  date: '2027-01-10',
  dayCounts: [
    { date: '2027-01-08', bedCount: 0 },
    { date: '2027-01-10', bedCount: 1 },
  ],
  work: [
    {
      person: buildPerson(),
      bedCount: 1,
      extraMinutes: 20,
      rooms: [
        {
          id: 'room-1',
          name: 'Dorm 1',
          cleanings: [{ bedLabel: 'A1', occurredAt: '2027-01-10T09:12:00Z' }],
        },
      ],
      extraTimes: [],
    },
  ],
  notes: [{ ...buildNote({ text: 'Key missing' }), roomName: 'Dorm 1' }],
};

/** Only today has activity. Returns a function that gives the date requested last. */
async function renderHistory() {
  const requests = stubApi({
    'GET /history': ({ params }: StubRequest) => {
      const { date } = params as { date: string };
      return date === TODAY.date ? TODAY : { ...TODAY, date, work: [], notes: [] };
    },
  });
  renderWithProviders(<HistoryScreen />, { timeZone: 'Europe/Rome' });
  await screen.findByText('Maria');
  return () => requests.at(-1)?.params;
}

beforeEach(() => seedStores({ board: buildBoard({ date: TODAY.date }) }));

test("a person's row totals their beds and extra minutes", async () => {
  await renderHistory();
  expect(screen.getByRole('button', { name: 'Maria, 1 bed, 20 min extra' })).toBeOnTheScreen();
});

test("a person's row expands to each bed, in the hostel's time", async () => {
  await renderHistory();
  await pressControl(/^Maria/);
  expect(screen.getByLabelText('Dorm 1, A1, 10:12')).toBeOnTheScreen();
});

test("the day's notes are listed", async () => {
  await renderHistory();
  expect(screen.getByText('Key missing')).toBeOnTheScreen();
});

test('the previous day without activity shows the empty state', async () => {
  await renderHistory();
  await pressControl('Previous day');
  expect(await screen.findByText('Nothing recorded on this day')).toBeOnTheScreen();
});

test('there is no day after today', async () => {
  await renderHistory();
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a bar of the chart selects its day', async () => {
  const getParams = await renderHistory();
  await pressControl('Friday 8 January, 0 beds', 'radio');
  await screen.findByText('Nothing recorded on this day');
  expect(getParams()).toEqual({ date: '2027-01-08' });
});

test('the calendar reaches an earlier month', async () => {
  const getParams = await renderHistory();
  await pressControl('Today, Pick a day');
  await pressControl('Previous month');
  await pressControl('24 December 2026', 'checkbox');
  await screen.findByText('Nothing recorded on this day');
  expect(getParams()).toEqual({ date: '2026-12-24' });
});

test('the calendar offers no future day', async () => {
  await renderHistory();
  await pressControl('Today, Pick a day');
  expect(screen.getByRole('checkbox', { name: '11 January 2027' })).toBeDisabled();
});

test("a day that fails to load never shows another day's work", async () => {
  await renderHistory();
  stubApi({});
  await pressControl('Previous day');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Maria')).toBeNull();
});
