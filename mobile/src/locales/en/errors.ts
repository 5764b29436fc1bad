export const errors = {
  unknown: 'Something went wrong. Try again.',
  codes: {
    network_error: "Can't reach the server. Check your connection and try again.",
  },
  fields: {
    required: 'Fill this in.',
    invalid: 'Check this value.',
    tooShort: 'Use at least %{limit} characters.',
    tooLong: 'Use at most %{limit} characters.',
    tooSmall: 'Enter %{limit} or more.',
    tooLarge: 'Enter %{limit} or less.',
    email: 'Enter an e-mail address, like name@example.com.',
    username: 'Use 3 to 20 letters (a–z), digits, dots or underscores.',
  },
};
