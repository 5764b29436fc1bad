import { act, fireEvent, screen } from '@testing-library/react-native';
import { configure, measureFunction, measureRenders } from 'reassure';

import { writeBeds } from '../stores/writeActions';
import {
  BOARD_SCREENS,
  createScreenElement,
  receiveBedEvent,
  seedLargeBoard,
} from '../testing/largeBoardScreens';
import { renderWithProviders } from '../testing/renderWithProviders';

configure({ testingLibrary: { render: renderWithProviders, cleanup: () => screen.unmount() } });
jest.setTimeout(300_000);

const SCENARIOS: Record<string, () => Promise<void>> = {
  mount: async () => undefined,
  'mount and tap': async () => fireEvent.press(screen.getByLabelText(/^B1, /)),
  'mount and bed event': receiveBedEvent,
};

describe.each([1020, 5000])('%i beds', (bedCount) => {
  describe.each(BOARD_SCREENS)('$name', (boardScreen) => {
    it.each(Object.entries(SCENARIOS))('%s', async (_name, runScenario) => {
      await measureRenders(createScreenElement(boardScreen), {
        beforeEach: () => seedLargeBoard(boardScreen, bedCount),
        scenario: () => act(runScenario),
      });
    });
  });

  it('queues a tap and rebuilds the view', async () => {
    seedLargeBoard(BOARD_SCREENS[0]!, bedCount);
    await measureFunction(() => writeBeds(['bed-1'], { cleanStatus: 'clean' }), { runs: 50 });
  });
});
