import {formatCalendarDate, splitDateCell, type DateParts, type LocalTime} from './dateCells';
import type {FileConventions} from './fileConventions';
import {ImportError} from './importError';
import {createMonthLookup, type MonthLookup} from './monthNames';

/** Returns null for an invalid date. Throws `ImportError` if the file leaves it ambiguous. */
type DateParser = (cell: string) => LocalTime | null;

interface MonthAndDay {
  month: number;
  day: number;
}

export function createDateParser(getConventions: () => FileConventions): DateParser {
  const lookUpMonth = createMonthLookup();

  function listReadings(parts: DateParts): MonthAndDay[] {
    if (parts.kind === 'resolved') {
      return [parts];
    }
    if (parts.kind === 'named') {
      const months = listMonths(parts.monthWord, lookUpMonth, getConventions);
      return months.map(month => ({month, day: parts.day}));
    }
    const dayFirst = {day: parts.first, month: parts.second};
    const monthFirst = {month: parts.first, day: parts.second};
    const {isDayFirst} = getConventions();
    return isDayFirst === undefined ? [dayFirst, monthFirst] : [isDayFirst ? dayFirst : monthFirst];
  }

  return cell => {
    const parts = splitDateCell(cell);
    if (!parts) {
      return null;
    }
    const [date, otherDate] = new Set(
      listReadings(parts).flatMap(
        ({month, day}) => formatCalendarDate(parts.year, month, day) ?? [],
      ),
    );
    if (otherDate) {
      throw new ImportError('ambiguousDate', cell);
    }
    const {time} = parts;
    return date ? {date, time, epochMs: Date.parse(`${date}T${time ?? '12:00'}`)} : null;
  };
}

/**
 * Returns the months that `word` can denote. Where languages disagree (`lip` is July in Polish and
 * June in Croatian), only those that match the most month names of the file count.
 */
function listMonths(
  word: string,
  lookUpMonth: MonthLookup,
  getConventions: () => FileConventions,
): number[] {
  const meanings = [...lookUpMonth(word)];
  const months = [...new Set(meanings.map(([, month]) => month))];
  if (months.length <= 1) {
    return months;
  }
  const fileMeanings = getConventions().monthWords.map(lookUpMonth);
  const knownWordCounts = meanings.map(
    ([localeIndex]) => fileMeanings.filter(candidate => candidate.has(localeIndex)).length,
  );
  const bestCount = Math.max(...knownWordCounts);
  return meanings
    .filter((_, index) => knownWordCounts[index] === bestCount)
    .map(([, month]) => month);
}
