import type { IsoDate } from '@/lib/berlin-time';

const MONTH_NAMES = 'januar februar marz april mai juni juli august september oktober november dezember'.split(' ');
const YEAR = String.raw`(?:20)?([1-3]\d)\b`;
const NUMERIC_DATE = new RegExp(String.raw`\b(0?[1-9]|1[0-2]) ?[/,-] ?${YEAR}(?! ?(?:mon|jahr|woche))`);
const NAMED_DATE = new RegExp(String.raw`\b(${MONTH_NAMES.join('|')})\b(?: ${YEAR})?`);

/** An inspection is due by the end of its month, so on any day of the next one it is overdue by part of a month. */
const PARTIAL_MONTH = 0.5;

export function mentionsInspection(text: string): boolean {
  return /\b(?:hu|tuv|sp)\b|untersuchung/.test(text);
}

/** Reads the due month on an inspection sticker, "03/26" or "März 2026". Without a year it is the latest such month. */
export function readDueDate(text: string, today: IsoDate, measures: { overdue?: number }): string {
  const match = text.match(NUMERIC_DATE) ?? text.match(NAMED_DATE);
  if (!match) {
    return text;
  }
  const [matchedText, monthText, yearText] = match;
  const dueMonth = Number(monthText) || MONTH_NAMES.indexOf(monthText) + 1;
  const [currentYear, currentMonth] = today.split('-').map(Number);
  const monthCount = yearText
    ? (currentYear - 2000 - Number(yearText)) * 12 + currentMonth - dueMonth
    : (currentMonth - dueMonth + 12) % 12;
  measures.overdue = monthCount - PARTIAL_MONTH;
  return text.replace(matchedText, ' uberzogen ');
}
