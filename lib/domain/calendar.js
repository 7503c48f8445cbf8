import { formatDate } from "./dubaiTime";

const WEEK_LENGTH = 7;

/**
 * Lays out consecutive dates as months of weeks that start on Monday.
 * @returns {{ title: string, weeks: (string | null)[][] }[]} null is a cell without a date.
 */
export function buildCalendarMonths(dates) {
  const months = [];
  for (const date of dates) {
    const title = formatDate(date, "MMMM");
    if (months.at(-1)?.title !== title) months.push({ title, weeks: [] });

    const { weeks } = months.at(-1);
    const weekdayIndex = Number(formatDate(date, "E")) - 1;
    if (weeks.length === 0 || weekdayIndex === 0) weeks.push(Array(WEEK_LENGTH).fill(null));
    weeks.at(-1)[weekdayIndex] = date;
  }
  return months;
}
