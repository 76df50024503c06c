import { I18n } from 'i18n-js';
import { bg } from '../../locales/bg.js';
import { en } from '../../locales/en.js';
import { mountainOf, rangeOf } from '../../rules/catalogue.js';
import { knownDate, precisionOf } from '../../rules/climb_date.js';
import { localDay, localTime } from '../../rules/days.js';
import { compassPoint, distanceKm } from '../../rules/distance.js';

const LOCALES = { en: 'en-GB', bg: 'bg-BG' };
const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1, useGrouping: false };

/** Works each result out once, when it is first needed: formatters are slow to make, and rows repeat their words. */
function remembered(make) {
  const made = new Map();
  return (input) => made.get(input) ?? made.set(input, make(input)).get(input);
}

/** Everything that turns data into words, for one language. */
export function createWording(language) {
  // Bulgarian counts as English does (one, other), so the library's default plural rule serves both.
  const i18n = new I18n({ [language]: { en, bg }[language] }, { locale: language });
  const fixedText = remembered((key) => i18n.t(key));
  const t = (key, values) => (values ? i18n.t(key, values) : fixedText(key));
  const locale = LOCALES[language];
  const decimals = remembered(() => new Intl.NumberFormat(locale, ONE_DECIMAL));
  const dateWriter = (parts) => {
    const format = remembered(() => new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' }));
    // Read and written in the same zone, so the phone's own cannot move the day.
    return remembered((day) => format().format(new Date(`${day}T12:00:00Z`)));
  };
  const day = dateWriter({ day: 'numeric', month: 'long', year: 'numeric' });
  const monthOfYear = dateWriter({ month: 'long', year: 'numeric' });
  const monthAlone = dateWriter({ month: 'long' });
  const monthName = (month) => monthAlone(`2000-${String(month).padStart(2, '0')}-01`);

  const localText = (record, field) => record[`${field}_${language}`];
  const km = (kilometres) => t('units.km', { value: decimals().format(kilometres) });

  /** Says only what is known of a climb's date. */
  function climbDate(climb) {
    const write = { day, month: monthOfYear, year: () => knownDate(climb) }[precisionOf(climb)];
    return write ? write(climb.climbed_on) : t('date.unknown');
  }

  return {
    language,
    t,
    /** A catalogue field in this language. */
    localText,
    km,
    day,
    metres: remembered((value) => t('units.metres', { value })),
    climbDate,
    monthName,
    weekday: dateWriter({ weekday: 'long' }),
    // Intl's short Bulgarian month is a number.
    shortMonth: (month) => monthName(month).slice(0, 3).toUpperCase(),

    moment: (at, today) => (localDay(at) === today ? localTime(at) : `${day(localDay(at))}, ${localTime(at)}`),

    /** How far a peak is and which way, apart and `together`. At 0.0 km there is no direction. */
    distanceAndPoint(from, peak) {
      const distance = km(distanceKm(from, peak));
      const compass = compassPoint(from, peak);
      const point = compass ? t(`compass.${compass}`) : '';
      return { distance, point, together: compass ? t('peak.way', { distance, point }) : distance };
    },

    /** Tells apart the two peaks that share a name. */
    fullName(peak) {
      const mountain = mountainOf(peak, language);
      return mountain ? `${localText(peak, 'name')} (${mountain})` : localText(peak, 'name');
    },

    /** Mountain and range, with no name said twice. */
    whereabouts: (peak) =>
      [...new Set([mountainOf(peak, language), localText(rangeOf(peak), 'name')])].filter(Boolean).join(' · '),
  };
}
