import type { TextFieldProps } from '../components/ui';

type InputProps = Partial<TextFieldProps>;

/** Keeps the keyboard open while the return key moves on to the next field. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies InputProps;

export const EMAIL_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  textContentType: 'username',
} satisfies InputProps;

export const CURRENT_PASSWORD_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies InputProps;

export const NEW_PASSWORD_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
} satisfies InputProps;
