import { act, fireEvent, screen } from '@testing-library/react-native';
import { configure, measureFunction, measureRenders, type MeasureResults } from 'reassure';

import { writeBeds } from '../stores/writeActions';
import {
  BOARD_SCREENS,
  createScreenElement,
  receiveBedEvent,
  seedLargeBoard,
} from '../testing/largeBoardScreens';
import { renderWithProviders } from '../testing/renderWithProviders';

configure({ testingLibrary: { render: renderWithProviders, cleanup: () => screen.unmount() } });
beforeEach(() => jest.useRealTimers());
jest.setTimeout(300_000);

const SCENARIOS: Record<string, () => Promise<void>> = {
  mount: async () => undefined,
  'mount and tap': async () => fireEvent.press(screen.getByLabelText(/^B1, /)),
  'mount and bed event': receiveBedEvent,
};

/** reassure prints figures only when it compares them with a baseline. */
function printResults({ meanDuration }: MeasureResults): void {
  const name = expect.getState().currentTestName;
  process.stdout.write(`| ${name}, mean | ${meanDuration.toFixed(1)} ms |\n`);
}

describe.each([1020, 5000])('%i beds', (bedCount) => {
  describe.each(BOARD_SCREENS)('$name', (boardScreen) => {
    it.each(Object.entries(SCENARIOS))('%s', async (_name, runScenario) => {
      const results = await measureRenders(createScreenElement(boardScreen), {
        beforeEach: () => seedLargeBoard(boardScreen, bedCount),
        scenario: () => act(runScenario),
      });
      printResults(results);
    });
  });

  it('queues a tap and rebuilds the view', async () => {
    seedLargeBoard(BOARD_SCREENS[0]!, bedCount);
    const tapBed = () => writeBeds(['bed-1'], { cleanStatus: 'clean' });
    printResults(await measureFunction(tapBed, { runs: 50 }));
  });
});
