import fc from 'fast-check';
import { roundMoney, sumMoney } from './money';
import { formatNumber, readNumber, readsBothWays, toTyped } from './numbers';

it.each(['41.25', '41,25', '41。25', '４１．２５', ' 41.25 '])('reads %s as 41.25 in any field', (text) => {
  expect([readNumber(text, 'decimal'), readNumber(text, 'grouped')]).toEqual([41.25, 41.25]);
});

it.each([
  ['1,789', 1.789, 1789],
  ['123.456', 123.456, 123456],
  ['123,456', 123.456, 123456],
  ['80668.368', 80668.368, 80668.368],
  ['0.500', 0.5, 0.5],
  ['1,234.5', 1234.5, 1234.5],
  ['1.234,567', 1234.567, 1234.567],
  ['1.234.567', 1234567, 1234567],
  ['10 500', 10500, 10500],
  ['40.', 40, 40],
  [',5', 0.5, 0.5],
])('reads %s as %d in litres and %d in an odometer', (text, decimal, grouped) => {
  expect([readNumber(text, 'decimal'), readNumber(text, 'grouped')]).toEqual([decimal, grouped]);
  expect(readsBothWays(text)).toBe(decimal !== grouped);
});

it.each(['12abc', '1.2.3', '-5', '1e3', '.', '1,23.4', '1.234.5', '4 0', '10²', '①'])('refuses %s', (text) => {
  expect(readNumber(text, 'grouped')).toBeNaN();
});

it('does not take an empty field for 0', () => {
  expect(readNumber('  ', 'decimal')).toBeNull();
});

it('prefills a field with text that reads back the same', () => {
  fc.assert(fc.property(fc.nat(9_999_999), fc.constantFrom('grouped', 'decimal'), (thousandths, style) => {
    expect(readNumber(toTyped(thousandths / 1000, style, 4), style)).toBe(thousandths / 1000);
  }));
});

it('rounds half up in decimal and sums in cents', () => {
  expect([roundMoney(1.005), formatNumber(1234567.005, 2), formatNumber(7.0644, 2, 3), formatNumber(10500, 0, 1)]).toEqual([1.01, '1,234,567.01', '7.064', '10,500']);
  expect(sumMoney([0.1, 0.2], amount => amount)).toBe(0.3);
});
