import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { fr, en: enGB };

function formatDay(isoDate, language) {
  // parseISO reads a date with no time as local midnight, so a legal date never shifts by a day.
  const date = parseISO(isoDate);
  const dayPattern = language === 'fr' && date.getDate() === 1 ? 'do' : 'd';
  return format(date, `${dayPattern} MMMM yyyy`, { locale: DATE_LOCALES[language] });
}

/** Formats that a translation can name, as in "{{date, day}}". */
export const FORMATTERS = {
  day: formatDay,
  time: (isoDateTime) => format(parseISO(isoDateTime), 'HH:mm'),
};
