import { formatTime, getDubaiDate, toInstant } from "../lib/domain/dubaiTime";

/** The text inputs that stand in for the native picker, in the formats of HTML's date inputs. */
export const DATE_TIME_INPUTS = {
  datetime: {
    type: "datetime-local",
    label: "Date and time",
    formatValue: (date) => `${getDubaiDate(date.getTime())}T${formatTime(date.getTime())}`,
    parseText: (text) => new Date(toInstant(...text.split("T"))),
  },
  date: {
    type: "date",
    label: "Date",
    formatValue: (date) => getDubaiDate(date.getTime()),
    parseText: (text, date) => new Date(toInstant(text, formatTime(date.getTime()))),
  },
  time: {
    type: "time",
    label: "Time",
    formatValue: (date) => formatTime(date.getTime()),
    parseText: (text, date) => new Date(toInstant(getDubaiDate(date.getTime()), text)),
  },
};
