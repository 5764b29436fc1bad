import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Presses the control named `name`, once it is on the screen. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Like `pressControl`, but synchronous: no time passes. */
export function tapButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Runs the timers of the next `ms` milliseconds, and renders what they change. */
export function advanceTimeInAct(ms: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Replaces the text of each input, keyed by its label. */
export function fillFields(values: Record<string, string>): void {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}
