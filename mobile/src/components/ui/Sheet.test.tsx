import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { dismissModal } from '../../../jest/bottomSheetMock';
import { pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

const onClose = jest.fn();

describe('Sheet', () => {
  test('Cancel closes a sheet without typed text', async () => {
    renderWithProviders(<Sheet title="Note" onClose={onClose} />);
    await pressControl('Cancel');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a sheet with typed text stays open when the user keeps editing', async () => {
    renderWithProviders(<Sheet title="Note" isDirty onClose={onClose} />);
    await pressControl('Cancel');
    await pressControl('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('a sheet with typed text closes when the user discards it', async () => {
    renderWithProviders(<Sheet title="Note" isDirty onClose={onClose} />);
    await pressControl('Cancel');
    await pressControl('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the keyboard hides for the discard question', async () => {
    renderWithProviders(<Sheet title="Note" isDirty onClose={onClose} />);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressControl('Cancel');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the modal', () => {
    const { unmount } = renderWithProviders(<Sheet title="Note" onClose={onClose} />);
    dismissModal.mockClear();

    unmount();

    expect(dismissModal).toHaveBeenCalledTimes(1);
  });
});

describe('ConfirmSheet', () => {
  function renderConfirmSheet(onConfirm: () => Promise<void>) {
    renderWithProviders(
      <ConfirmSheet
        title="Delete Dorm 1?"
        message="Its 4 beds go too."
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onClose={onClose}
      />,
    );
  }

  test('closes once the action succeeds', async () => {
    renderConfirmSheet(() => Promise.resolve());
    await pressControl('Delete');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stays open with the reason when the action fails', async () => {
    renderConfirmSheet(() => Promise.reject({ errorCode: 'not_found' }));
    await pressControl('Delete');
    expect(screen.getByRole('alert')).toHaveTextContent('This no longer exists.');
    expect(onClose).not.toHaveBeenCalled();
  });
});
