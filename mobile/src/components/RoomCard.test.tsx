import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { lightColors } from '../theme';
import { RoomCard } from './RoomCard';

function renderCard(cleanCount: number, totalCount: number) {
  renderWithProviders(
    <RoomCard
      name="Dorm 1"
      cleanCount={cleanCount}
      totalCount={totalCount}
      onPress={jest.fn()}
      testID="card"
    />,
  );
}

test('the header reads the name and the progress', () => {
  renderCard(1, 3);
  expect(screen.getByRole('button', { name: 'Dorm 1, 1 of 3 clean' })).toBeOnTheScreen();
});

test('a finished room is green', () => {
  renderCard(3, 3);
  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: lightColors.successSoft });
});

test('a room without beds to clean says so', () => {
  renderCard(0, 0);
  expect(screen.getByText('Nothing to clean')).toBeOnTheScreen();
});

test('a room without beds to clean is not green', () => {
  renderCard(0, 0);
  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: lightColors.surface });
});
