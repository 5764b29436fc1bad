import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { netInfoMonitor } from './netInfoMonitor';

test.each([
  ['the initial state is no change', ['wifi'], 0],
  ['a repeated network type is no change', ['wifi', 'wifi'], 0],
  ['a switch of network is a change', ['wifi', 'cellular'], 1],
  ['losing and regaining the network are two changes', ['wifi', 'none', 'wifi'], 2],
])('%s', (_title, networkTypes, expectedCount) => {
  const onChange = jest.fn();
  netInfoMonitor.subscribe(onChange);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  for (const type of networkTypes) listener({ type } as NetInfoState);

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});
