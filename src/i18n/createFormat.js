import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import { DAY_MS, MINUTE_MS, clockTime, dateOf } from '../transit/days';
import { wallClockAt } from '../transit/madridTime';

const LOCALES = { es: { tag: 'es-ES', locale: es }, en: { tag: 'en-GB', locale: enGB } };

// date-fns prints a date by the phone's calendar, so give it that calendar's noon.
const toLocalDate = (day) => {
  const { year, month, date } = dateOf(day);
  return new Date(year, month - 1, date, 12);
};

const capitalise = (text) => text[0].toUpperCase() + text.slice(1);

/** How times, dates, prices and distances are written in a language. Times are always Madrid's. */
export const createFormat = (t, language) => {
  const { tag, locale } = LOCALES[language];
  const euros = new Intl.NumberFormat(tag, { style: 'currency', currency: 'EUR' });
  const oneDecimal = new Intl.NumberFormat(tag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const time = (instant) => clockTime(wallClockAt(instant).minutes);
  const date = (day) => format(toLocalDate(day), 'd MMM yyyy', { locale });
  const weekdayAndDate = (day) => format(toLocalDate(day), 'EEEE d MMM', { locale });

  return {
    time,
    date,
    weekdayAndDate,
    dateAndTime: (instant) => `${date(wallClockAt(instant).day)}, ${time(instant)}`,
    // Some bundled fares are dated only by their year.
    isoDate: (iso) => (iso.includes('-') ? date(Date.parse(iso) / DAY_MS) : iso),
    dayFrom: (today, day) => {
      if (day === today) return t('time.today');
      return day === today + 1 ? t('time.tomorrow') : capitalise(weekdayAndDate(day));
    },
    // date-fns counts from Sunday.
    weekdays: (weekdays) => {
      const width = weekdays.length === 1 ? 'wide' : 'abbreviated';
      return weekdays
        .map((weekday) => locale.localize.day((weekday + 1) % 7, { width }))
        .join(', ');
    },
    age: (instant, now) => {
      if (Math.abs(now - instant) < MINUTE_MS) return t('time.justNow');
      if (instant > now) return t('time.onDate', { date: date(wallClockAt(instant).day) });
      return formatDistanceStrict(instant, now, {
        locale,
        addSuffix: true,
        roundingMethod: 'floor',
      });
    },
    duration: (totalMinutes) => {
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      if (hours === 0) return `${minutes} min`;
      return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
    },
    distance: (metres) =>
      Math.round(metres) < 1000
        ? `${Math.round(metres)} m`
        : `${oneDecimal.format(metres / 1000)} km`,
    price: (amount) => euros.format(amount),
    megabytes: (bytes) => `${oneDecimal.format(bytes / 1e6)} MB`,
    // Rounded down, so that a ratio just short of 4.5 never reads as 4.5.
    ratio: (ratio) => `${oneDecimal.format(Math.floor(ratio * 10) / 10)}:1`,
  };
};
