import { phoneSchema } from './validation';

test.each(['', '051 555 0100', '+39 (333) 555-0101', '\u202a+39 333\u2011555\u00a00101\u202c'])(
  'accepts the phone number %j',
  (text) => {
    expect(phoneSchema.isValidSync(text)).toBe(true);
  },
);

test.each(['1234', 'call me', '333 555 0101 int. 4'])('refuses the phone number %j', (text) => {
  expect(phoneSchema.isValidSync(text)).toBe(false);
});
