import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import type { ComponentProps } from 'react';

import { buildBed } from '../testing/builders';
import { renderWithProviders } from '../testing/renderWithProviders';
import { BedTile } from './BedTile';

type Props = ComponentProps<typeof BedTile>;

function renderTile(bed: Partial<Props['bed']> = {}, props: Partial<Props> = {}) {
  renderWithProviders(<BedTile bed={{ ...buildBed(), ...bed }} onPress={jest.fn()} {...props} />);
}

test.each([
  ['earlyCheckin', 'pending', 'A1, early check-in, not cleaned'],
  ['lateCheckout', 'clean', 'A1, late check-out, clean'],
  ['toClean', 'clean', 'A1, clean'],
  ['stayOver', 'clean', 'A1, stay-over'],
] as const)('a %s bed that is %s reads as "%s"', (state, cleanStatus, name) => {
  renderTile({ state, cleanStatus });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a stay-over is never captioned as clean', () => {
  renderTile({ state: 'stayOver', cleanStatus: 'clean' });
  expect(screen.queryByText('Clean')).toBeNull();
});

test('the pending sync mark takes precedence over a custom caption', () => {
  renderTile({ isPendingSync: true }, { caption: 'Wait for guest' });
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a tap reports the bed id', async () => {
  const onPress = jest.fn();
  renderTile({}, { onPress });
  await userEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledWith('bed-1');
});

test('a tap gives haptic feedback', async () => {
  renderTile();
  await userEvent.press(screen.getByRole('button'));
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('the long press is also an accessibility action', () => {
  const onLongPress = jest.fn();
  renderTile({}, { onLongPress });
  fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  expect(onLongPress).toHaveBeenCalledWith('bed-1');
});

test('a selected bed is a checked checkbox', () => {
  renderTile({}, { isSelected: true });
  expect(screen.getByRole('checkbox')).toBeChecked();
});
