import { Portal, PortalProvider } from '@gorhom/portal';
import { render, screen, fireEvent } from '@testing-library/react-native';
import { Profiler, useState } from 'react';

import { SheetTextInput } from './SheetTextInput';

/** Holds the text above the portal, as a component that renders `<Sheet>` does. */
function CountField() {
  const [count, setCount] = useState('1');
  return (
    <Portal>
      <SheetTextInput
        aria-label="Beds"
        value={count}
        onChangeText={(text) => setCount(text.replace(/\D/g, ''))}
      />
    </Portal>
  );
}

/** Types `text`, and returns the input's value after each commit that follows. */
function recordValuesAfterTyping(text: string): string[] {
  const onRender = jest.fn();
  render(
    <Profiler id="field" onRender={onRender}>
      <PortalProvider>
        <CountField />
      </PortalProvider>
    </Profiler>,
  );
  const values: string[] = [];
  onRender.mockImplementation(() => values.push(screen.getByLabelText('Beds').props.value));
  fireEvent.changeText(screen.getByLabelText('Beds'), text);
  return values;
}

test('no commit reverts a keystroke', () => {
  expect(new Set(recordValuesAfterTyping('12'))).toEqual(new Set(['12']));
});

test('a keystroke that the owner rejects is removed', () => {
  expect(recordValuesAfterTyping('1x').at(-1)).toBe('1');
});
