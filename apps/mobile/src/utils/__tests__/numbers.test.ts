import { formatAmountInput, formatDuration, formatMoney, parseDecimal, parseHours } from '../numbers';

it.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  ['-2', -2],
  ['0,125', 0.125],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1 250', 1250],
  ['٧٫٥', 7.5],
  ['1,250', null],
  ['1e3', null],
  ['', null],
])('parseDecimal reads %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('parseHours reads hours and minutes', () => {
  expect(parseHours('7:30')).toBe(7.5);
});

it.each([
  [412860, 'AED', 'AED\u00A0412,860.00'],
  [12.5, 'KWD', 'KWD\u00A012.500'],
])('formatMoney writes %d %s in its minor unit', (value, currency, expected) => {
  expect(formatMoney(value, currency)).toBe(expected);
});

it.each([
  [198, '3 h 18 min'],
  [45, '45 min'],
  [480, '8 h'],
])('formatDuration writes %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['17.5', 'AED', '17.50'],
  ['1250', 'AED', '1250.00'],
  ['1.25', 'KWD', '1.250'],
  ['1250', 'JPY', '1250'],
  ['7,5', 'AED', '7.50'],
  ['0.125', 'AED', '0.125'],
  ['1,250', 'AED', '1,250'],
  ['', 'AED', ''],
])('formatAmountInput writes %j in %s as %j, which reads as the same number', (text, currency, expected) => {
  expect(formatAmountInput(text, currency)).toBe(expected);
  expect(parseDecimal(expected)).toBe(parseDecimal(text));
});
