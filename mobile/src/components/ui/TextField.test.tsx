import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { TextField } from './TextField';

test('an error is announced with the label of its field', () => {
  renderWithProviders(<TextField label="Email" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Email: Required');
});

test('a hint is not announced', () => {
  renderWithProviders(<TextField label="Email" hint="For password resets" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
