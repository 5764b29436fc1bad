import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { BehindSheets, SheetLayer } from './SheetLayer';

function Layers({ sheetTitles }: { sheetTitles: string[] }) {
  return (
    <>
      <BehindSheets>
        <Text>Screen</Text>
      </BehindSheets>
      {sheetTitles.map((title) => (
        <SheetLayer key={title}>
          <Text>{title}</Text>
        </SheetLayer>
      ))}
    </>
  );
}

function getAccessibleTexts(): string[] {
  return screen.getAllByRole('text').map((element) => element.props.children);
}

test.each([
  [[], 'Screen'],
  [['Room'], 'Room'],
  [['Room', 'Bed'], 'Bed'],
])('with the sheets %j open, a screen reader reaches only %s', (sheetTitles, expected) => {
  render(<Layers sheetTitles={sheetTitles} />);

  expect(getAccessibleTexts()).toEqual([expected]);
});

test('a screen reader reaches the screen again once the sheet has closed', () => {
  render(<Layers sheetTitles={['Room']} />);

  screen.rerender(<Layers sheetTitles={[]} />);

  expect(getAccessibleTexts()).toEqual(['Screen']);
});
