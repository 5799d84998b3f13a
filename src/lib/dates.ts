import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

/**
 * ISO 8601 with the offset it was entered at: `2026-03-01T07:30:00+08:00`.
 * Its day and time are read from the text, so travelling never moves a record to another day.
 */
export type Moment = string;

/** A calendar day, `YYYY-MM-DD`. A string, because a Date would pin it to one time zone. */
export type Day = string;

/** A wall-clock time, `HH:MM`. */
export type Time = string;

/** Asks for the time zone once. Hermes looks it up for every local getter, which makes `formatISO` several times slower. */
export function toMoment(date: Date): Moment {
  const offsetMs = Math.round(date.getTimezoneOffset()) * -60_000;
  const zone = offsetMs === 0 ? 'Z' : (offsetMs < 0 ? '-' : '+') + timeOf(new Date(Math.abs(offsetMs)).toISOString());
  return new Date(date.getTime() + offsetMs).toISOString().slice(0, 19) + zone;
}

export function now(): Moment {
  return toMoment(new Date());
}

export function instantOf(moment: Moment): number {
  return Date.parse(moment);
}

export function dayOf(moment: Moment): Day {
  return moment.slice(0, 10);
}

export function timeOf(moment: Moment): Time {
  return moment.slice(11, 16);
}

/** `YYYY-MM`. */
export function monthOf(moment: Moment | Day): string {
  return moment.slice(0, 7);
}

export function toDay(date: Date): Day {
  return dayOf(toMoment(date));
}

/** That day and time, which may have seconds, on the phone's own clock. */
export function localDate(day: Day, time: Time = '00:00'): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes, seconds);
}

export function daysBetween(from: Day, to: Day): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / 86_400_000);
}

export function daysAfter(day: Day, days: number): Day {
  return toDay(addDays(localDate(day, '12:00'), days));
}

/** A day that the month lacks becomes its last: 31 August plus 6 months is 28 February. */
export function monthsAfter(day: Day, months: number): Day {
  return toDay(addMonths(localDate(day, '12:00'), months));
}

export const DAYS_PER_MONTH = 365.25 / 12;
