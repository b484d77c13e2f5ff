import dayjs from 'dayjs';
import ca from 'dayjs/locale/ca';
import cs from 'dayjs/locale/cs';
import da from 'dayjs/locale/da';
import de from 'dayjs/locale/de';
import el from 'dayjs/locale/el';
import es from 'dayjs/locale/es';
import fi from 'dayjs/locale/fi';
import fr from 'dayjs/locale/fr';
import hr from 'dayjs/locale/hr';
import hu from 'dayjs/locale/hu';
import id from 'dayjs/locale/id';
import it from 'dayjs/locale/it';
import nb from 'dayjs/locale/nb';
import nl from 'dayjs/locale/nl';
import pl from 'dayjs/locale/pl';
import pt from 'dayjs/locale/pt';
import ro from 'dayjs/locale/ro';
import ru from 'dayjs/locale/ru';
import sv from 'dayjs/locale/sv';
import tr from 'dayjs/locale/tr';
import uk from 'dayjs/locale/uk';
import {memoizeByText} from './memoizeByText';
import {splitIntoWords} from './words';

const LOCALES = [
  'en',
  ca,
  cs,
  da,
  de,
  el,
  es,
  fi,
  fr,
  hr,
  hu,
  id,
  it,
  nb,
  nl,
  pl,
  pt,
  ro,
  ru,
  sv,
  tr,
  uk,
];
/** Slavic locales inflect the month name after a day number. */
const MONTH_FORMATS = ['D MMM', 'D MMMM', 'MMMM'];
const MIN_ABBREVIATION_LENGTH = 3;

/** The month, from 1 to 12, that a word denotes in each locale that has it, by locale index. */
export type MonthMeanings = ReadonlyMap<number, number>;

export type MonthLookup = (word: string) => MonthMeanings;

/** Returns a memoised look-up of month names, given as words of `splitIntoWords`. */
export function createMonthLookup(): MonthLookup {
  const englishNames = [listMonthNames('en')];
  let namesByLocale: string[][][] | undefined;

  return memoizeByText(word => {
    // No language gives an English name another meaning, so most files need no other locale.
    const englishMeanings = findMeanings(word, englishNames);
    return englishMeanings.size > 0
      ? englishMeanings
      : findMeanings(word, (namesByLocale ??= LOCALES.map(listMonthNames)));
  });
}

/** Returns the spellings of each month in `locale`. */
function listMonthNames(locale: string | ILocale): string[][] {
  return Array.from({length: 12}, (_, monthIndex) => {
    const date = dayjs(new Date(2000, monthIndex, 15)).locale(locale);
    return MONTH_FORMATS.map(format => splitIntoWords(date.format(format)).at(-1) ?? '');
  });
}

/**
 * Phones abbreviate differently from dayjs (`sept`, `sep`), so a unique prefix also matches, unless
 * it contradicts an exact name: `mar` is not the Finnish November, `marras`.
 */
function findMeanings(word: string, namesByLocale: string[][][]): MonthMeanings {
  const exactMeanings = listMeanings(namesByLocale, name => name === word);
  const exactMonths = new Set(exactMeanings.map(([, month]) => month));
  const prefixMeanings = listMeanings(
    namesByLocale,
    name => word.length >= MIN_ABBREVIATION_LENGTH && name.startsWith(word),
  ).filter(([, month]) => exactMonths.size === 0 || exactMonths.has(month));
  return new Map([...prefixMeanings, ...exactMeanings]);
}

/** Returns the locale index and month for each locale in which exactly one month matches. */
function listMeanings(
  namesByLocale: string[][][],
  isMatch: (name: string) => boolean,
): [number, number][] {
  return namesByLocale.flatMap((months, localeIndex): [number, number][] => {
    const [month, otherMonth] = months.flatMap((names, index) =>
      names.some(isMatch) ? index + 1 : [],
    );
    return month && !otherMonth ? [[localeIndex, month]] : [];
  });
}
