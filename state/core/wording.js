import { I18n } from 'i18n-js';
import bg from '../../locales/bg.json' with { type: 'json' };
import en from '../../locales/en.json' with { type: 'json' };
import { mountainOf, rangeOf } from '../../rules/catalogue.js';
import { dayParts, localDay, localTime } from '../../rules/days.js';
import { compassPoint, distanceKm } from '../../rules/distance.js';

/** Everything that turns data into words, for one language. */
export function createWording(language) {
  // Bulgarian counts as English does (one, other), so the library's default plural rule serves both.
  const i18n = new I18n({ [language]: { en, bg }[language] }, { locale: language });
  const t = (key, values) => i18n.t(key, values);
  const [months, shortMonths, decimalMark] = [t('date.months'), t('date.short_months'), t('units.decimal_mark')];

  const own = (record, field) => record[`${field}_${language}`];
  const km = (kilometres) => t('units.km', { value: kilometres.toFixed(1).replace('.', decimalMark) });

  function day(text) {
    const { year, month, date } = dayParts(text);
    return t('date.long', { date, month: months[month - 1], year });
  }

  return {
    language,
    t,
    /** A catalogue field in this language. */
    own,
    km,
    day,
    metres: (value) => t('units.metres', { value }),
    shortMonth: (month) => shortMonths[month - 1],

    moment: (at, today) => (localDay(at) === today ? localTime(at) : `${day(localDay(at))}, ${localTime(at)}`),

    /** How far a peak is, and which way. */
    way: (from, peak) => ({ distance: km(distanceKm(from, peak)), point: t(`compass.${compassPoint(from, peak)}`) }),

    /** Tells apart the two peaks that share a name. */
    fullName(peak) {
      const mountain = mountainOf(peak, language);
      return mountain ? `${own(peak, 'name')} (${mountain})` : own(peak, 'name');
    },

    /** Mountain and range, with no name said twice. */
    whereabouts: (peak) =>
      [...new Set([mountainOf(peak, language), own(rangeOf(peak), 'name')])].filter(Boolean).join(' · '),
  };
}
