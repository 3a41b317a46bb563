import moment from 'moment-timezone';

type TypedBirthDate = {day: string; problem?: undefined} | {day?: undefined; problem: string};

const UNREADABLE = {problem: 'Type your date of birth as MM/DD/YYYY'};
const SHORT_YEAR = {problem: 'Type the year in full, such as 2005'};

const isYear = (part: string) => /^[12]\d{3}$/.test(part);
const isSmallNumber = (part: string) => /^\d{1,2}$/.test(part);

/** 1 to 12 for a month's name or its first three letters or more, and otherwise 0. */
const monthNamed = (word: string) =>
  word.length < 3 ? 0 : moment.months().findIndex(name => name.toLowerCase().startsWith(word)) + 1;

function calendarDay(year: string, month: number, dayOfMonth: number): TypedBirthDate {
  const date = moment.utc([Number(year), month - 1, dayOfMonth]);
  return date.isValid()
    ? {day: date.format('YYYY-MM-DD')}
    : {problem: "That date isn't on the calendar. Check the month and day."};
}

function partsOf(text: string): string[] {
  // In eight bare digits, the fifth and sixth are a century or a month, never both.
  const packed = /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (packed) return packed.slice(1);
  return text.replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1 ').match(/\d+|\p{L}+/gu) ?? [];
}

function withMonthName(month: number, numbers: string[]): TypedBirthDate {
  const year = numbers.find(isYear);
  const dayOfMonth = numbers.find(isSmallNumber);
  if (year && dayOfMonth) return calendarDay(year, month, Number(dayOfMonth));
  return numbers.every(isSmallNumber) ? SHORT_YEAR : UNREADABLE;
}

/** Month first, as the form asks, unless the first number can only be a day. */
function withYearLast(year: string, first: number, second: number, dotted: boolean) {
  if (first > 12) return calendarDay(year, second, first);
  const [monthFirst, dayFirst] = [moment.months()[first - 1], moment.months()[second - 1]];
  // People who write dates with dots mostly put the day first.
  if (dotted && monthFirst && dayFirst && first !== second) {
    const readings = `${monthFirst} ${second} or ${dayFirst} ${first}`;
    return {problem: `That could be ${readings}. Type it as MM/DD/YYYY.`};
  }
  return calendarDay(year, first, second);
}

/** Reads 4/12/2005, 04122005, 2005-04-12, April 12th 2005, 12 Apr 2005 and the like. */
export function parseBirthDate(typed: string): TypedBirthDate {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (!text) return {problem: 'Enter your date of birth'};
  const parts = partsOf(text);
  if (parts.length !== 3) return UNREADABLE;

  const monthName = parts.find(monthNamed);
  if (monthName) {
    const numbers = parts.filter(part => part !== monthName);
    return withMonthName(monthNamed(monthName), numbers);
  }
  const [first = '', second = '', third = ''] = parts;
  if (parts.every(isSmallNumber)) return SHORT_YEAR;
  if (parts.filter(isSmallNumber).length !== 2) return UNREADABLE;
  if (isYear(first)) return calendarDay(first, Number(second), Number(third));
  if (!isYear(third)) return UNREADABLE;
  return withYearLast(third, Number(first), Number(second), text.includes('.'));
}

/** "April 12, 2005": shown back, so that a swapped month and day is noticed. */
export const describeBirthDate = (day: string): string => moment.utc(day).format('MMMM D, YYYY');
