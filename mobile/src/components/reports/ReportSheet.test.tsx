import { act, screen } from '@testing-library/react-native';

import type { Report } from '../../domain/report';
import { useBoardStore } from '../../stores/boardStore';
import { buildBoard } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createTestServices } from '../../testing/services';
import { getQueuedWrites, seedHousekeeper } from '../../testing/stores';
import { ReportSheet } from './ReportSheet';

const onClose = jest.fn();

const renderSheet = (report: Report) =>
  renderWithProviders(<ReportSheet report={report} onClose={onClose} />);

beforeEach(() => seedHousekeeper());

describe('a note', () => {
  const NOTE: Report = { kind: 'note', roomId: 'room-1' };

  it('is queued with a preset alone', async () => {
    renderSheet(NOTE);

    await pressControl('Out of linen', 'radio');
    await pressControl('Send note');

    expect(getQueuedWrites()).toMatchObject([
      { kind: 'note', body: { roomId: 'room-1', preset: 'outOfLinen', text: null }, photo: null },
    ]);
    expect(onClose).toHaveBeenCalled();
  });

  it('is queued with its text, bed, photo and maintenance flag', async () => {
    renderSheet(NOTE);

    fillFields({ Details: ' Loose ladder ' });
    await pressControl('A2', 'radio');
    await pressControl('Choose photo');
    await pressControl('Needs maintenance', 'switch');
    await pressControl('Send note');

    expect(getQueuedWrites()).toMatchObject([
      {
        body: { text: 'Loose ladder', bedId: 'bed-A2', maintenance: true },
        photo: { id: 'photo-1' },
      },
    ]);
  });

  it('is flagged for maintenance by "Something is broken"', async () => {
    renderSheet(NOTE);

    await pressControl('Something is broken', 'radio');

    expect(screen.getByRole('switch', { name: 'Needs maintenance' })).toBeChecked();
  });

  it.each([
    ['blank', '  ', /Pick one of the notes above/],
    ['too long', 'a'.repeat(501), 'Use at most 500 characters.'],
  ])('is refused when its text is %s', async (_, text, expectedMessage) => {
    renderSheet(NOTE);

    fillFields({ Details: text });
    await pressControl('Send note');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getQueuedWrites()).toEqual([]);
  });

  it('asks before discarding typed text', async () => {
    renderSheet(NOTE);
    fillFields({ Details: 'Loose ladder' });

    await pressControl('Cancel');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('keeps its text when the room leaves the board', async () => {
    const { rerender } = renderSheet(NOTE);
    fillFields({ Details: 'Loose ladder' });

    act(() => useBoardStore.setState({ board: buildBoard({ rooms: [], beds: [] }) }));
    rerender(<ReportSheet report={NOTE} onClose={onClose} />);

    expect(screen.getByDisplayValue('Loose ladder')).toBeOnTheScreen();
  });
});

describe('extra time', () => {
  const EXTRA_TIME: Report = { kind: 'extraTime', roomId: 'room-1' };

  it('is queued with the adjusted quick choice and the reason', async () => {
    renderSheet(EXTRA_TIME);

    await pressControl('30', 'radio');
    await pressControl('5 minutes more');
    fillFields({ 'Reason (optional)': 'Sand everywhere' });
    await pressControl('Log 35 min');

    expect(getQueuedWrites()).toMatchObject([
      { kind: 'extraTime', body: { roomId: 'room-1', minutes: 35, reason: 'Sand everywhere' } },
    ]);
  });

  it.each([
    [5, '10', '5 minutes less'],
    [120, '60', '5 minutes more'],
  ])('stops at %i minutes', async (limit, quickChoice, stepButton) => {
    renderSheet(EXTRA_TIME);
    await pressControl(quickChoice, 'radio');

    for (let count = 0; count < 14; count++) await pressControl(stepButton);

    expect(screen.getByRole('button', { name: `Log ${limit} min` })).toBeOnTheScreen();
  });
});

describe('an extra-room request', () => {
  it('is queued without a message or a photo', async () => {
    renderSheet({ kind: 'request' });

    await pressControl('Send request');

    expect(getQueuedWrites()).toMatchObject([
      { kind: 'request', body: { message: null }, photo: null },
    ]);
  });

  it('stays open with its message when the photo cannot be stored', async () => {
    const save = () => Promise.reject(new Error('The disk is full.'));
    seedHousekeeper({}, { photoStore: { ...createTestServices().photoStore, save } });
    renderSheet({ kind: 'request', values: { message: 'One more', photoUri: 'file:///a.jpg' } });

    await pressControl('Send request');

    expect(screen.getByText(/This photo can't be used/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('One more')).toBeOnTheScreen();
    expect(getQueuedWrites()).toEqual([]);
  });
});
