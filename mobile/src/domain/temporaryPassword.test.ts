import type * as Crypto from 'expo-crypto';

import { generateTemporaryPassword } from './temporaryPassword';

afterEach(() => jest.restoreAllMocks());

test('a password is eight lower-case letters and three digits', () => {
  expect(generateTemporaryPassword()).toMatch(/^[a-z]{8}\d{3}$/);
});

test('no password has a character that looks like another', () => {
  const passwords = Array.from({ length: 200 }, generateTemporaryPassword);
  expect(passwords.join('')).not.toMatch(/[lo01]/);
});

test('every character comes from the secure random source', () => {
  jest
    .spyOn(jest.requireMock<typeof Crypto>('expo-crypto'), 'getRandomValues')
    .mockImplementation((values) => values.fill(1));
  expect(generateTemporaryPassword()).toBe('dededede333');
});
