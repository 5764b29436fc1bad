import { createTranslate } from './translate';
import { translateError, translateFieldErrors } from './translateError';

const t = createTranslate('en');

test('an error code is translated', () => {
  expect(translateError(createTranslate('it'), { errorCode: 'plan_required' })).toBe(
    'Serve un piano a pagamento.',
  );
});

test('an exceeded limit is named with its maximum', () => {
  const error = {
    errorCode: 'limit_exceeded',
    details: { limitName: 'bedsPerRoom', maximum: 200 },
  };
  expect(translateError(t, error)).toBe('A room can have up to 200 beds.');
});

test.each([new TypeError('x is undefined'), { errorCode: 'from_a_newer_server' }, undefined])(
  'the unrecognized error %p gets the general message',
  (error) => {
    expect(translateError(t, error)).toBe('Something went wrong. Try again.');
  },
);

test('an error about one field is keyed by that field', () => {
  const error = { errorCode: 'email_taken', details: { field: 'email' } };
  expect(translateFieldErrors(t, error)).toEqual({
    email: 'An account already uses this e-mail address.',
  });
});

test("the server's English validation messages are never shown", () => {
  const error = {
    errorCode: 'validation_failed',
    details: { fieldErrors: { name: 'Not a valid string.' } },
  };
  expect(translateFieldErrors(t, error)).toEqual({ name: 'Check this value.' });
});
