/** A reported time, given as its least and most minutes. */
function durationInWords([least, most], { t, language }) {
  if (least !== most)
    return t('start.hours', { hours: [least, most].map((end) => (end / 60).toLocaleString(language)).join('–') });
  const [hours, minutes] = [Math.floor(least / 60), least % 60];
  return [hours > 0 && t('start.hours', { hours }), minutes > 0 && t('start.minutes', { minutes })]
    .filter(Boolean)
    .join(' ');
}

/** What is known of a start's walk, by name. A length or a time always says how much of the walk it covers. */
export function startFigures({ km, km_is, ascent_m, minutes, minutes_is, waymarks }, wording) {
  const { t, language, metres } = wording;
  const figures = {
    length: km && t(`start.${km_is}`, { figure: t('units.km', { value: km.toLocaleString(language) }) }),
    ascent: ascent_m && t('start.ascent', { figure: metres(ascent_m) }),
    time: minutes && t(`start.${minutes_is}`, { figure: durationInWords(minutes, wording) }),
    waymarks: waymarks && t(`start.${waymarks}`),
  };
  return Object.entries(figures).filter(([, words]) => words);
}

/** Where directions to a start really lead; null when that is the start itself. */
export function directionsCaveat({ place, place_is_on_the_way }, { t, localText }) {
  if (!place) return t('start.no_position');
  const name = localText(place, 'name');
  if (place_is_on_the_way) return t('start.leads_on_the_way', { place: name });
  return ['village', 'town'].includes(place.kind) ? t(`start.leads_to_${place.kind}`, { place: name }) : null;
}

export const siteOf = (address) => new URL(address).hostname.replace(/^www\./, '');
