import {
  readAmountText,
  validateNonNegative,
  validatePercent,
} from './amountValidation';

it.each(['', ' ', '-', '−', ',', '−.'])(
  'treats %j as not yet entered',
  text => {
    expect(readAmountText(text, 'en-US', validateNonNegative)).toEqual({
      value: null,
      errorCode: null,
    });
  },
);

it.each([
  ['abc', 'notANumber'],
  ['-1', 'negative'],
  ['1000000000000', 'tooLarge'],
])('gives %j no value and the error %s', (text, errorCode) => {
  expect(readAmountText(text, 'en-US', validateNonNegative)).toEqual({
    value: null,
    errorCode,
  });
});

it.each([
  ['-0.01', 'percentOutOfRange'],
  ['0', null],
  ['100', null],
  ['100.01', 'percentOutOfRange'],
])('gives the percentage %s the error %s', (text, expected) => {
  expect(readAmountText(text, 'en-US', validatePercent).errorCode).toBe(
    expected,
  );
});
