import { formatISO } from 'date-fns/formatISO';
import fc from 'fast-check';
import { toMoment } from './dates';

it('writes an instant in local time with its offset', () => {
  fc.assert(fc.property(fc.date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true }), date => toMoment(date) === formatISO(date)));
});

it.each([[0, '2026-03-01T00:00:00Z'], [-345, '2026-03-01T05:45:00+05:45'], [210, '2026-02-28T20:30:00-03:30']])('writes an offset of %i minutes', (minutes, moment) => {
  expect(toMoment(Object.assign(new Date('2026-03-01T00:00:00.900Z'), { getTimezoneOffset: () => minutes }))).toBe(moment);
});
