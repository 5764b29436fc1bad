import { act, fireEvent, screen } from '@testing-library/react-native';

import * as roomCardModule from '../components/RoomCard';
import { advanceTimeInAct } from '../testing/interactions';
import {
  BOARD_SCREENS,
  createScreenElement,
  receiveBedEvent,
  seedLargeBoard,
} from '../testing/largeBoardScreens';
import { renderWithProviders } from '../testing/renderWithProviders';

const roomCardSpy = jest.spyOn(roomCardModule, 'RoomCard');

function getRenderedRoomNames(): string[] {
  return [...new Set(roomCardSpy.mock.calls.map(([props]) => props.name))];
}

describe.each(BOARD_SCREENS)('$name', (boardScreen) => {
  async function renderBoard(bedCount: number): Promise<void> {
    seedLargeBoard(boardScreen, bedCount);
    renderWithProviders(createScreenElement(boardScreen));
    await advanceTimeInAct(1000);
  }

  it('renders one room card for a tap at 1,020 beds', async () => {
    await renderBoard(1020);
    roomCardSpy.mockClear();
    await act(async () => fireEvent.press(screen.getByLabelText(/^B1, /)));
    expect(getRenderedRoomNames()).toEqual(['Dorm 1']);
  });

  it('renders one room card for a bed event at 1,020 beds', async () => {
    await renderBoard(1020);
    roomCardSpy.mockClear();
    await act(receiveBedEvent);
    expect(getRenderedRoomNames()).toEqual(['Dorm 1']);
  });

  it('mounts no more rooms for 5,000 beds than for 500', async () => {
    await renderBoard(500);
    const smallHostelRoomCount = getRenderedRoomNames().length;
    screen.unmount();
    roomCardSpy.mockClear();
    await renderBoard(5000);
    expect(getRenderedRoomNames()).toHaveLength(smallHostelRoomCount);
  });
});
