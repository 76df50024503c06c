const descending = (a, b) => (a < b ? 1 : a > b ? -1 : 0);

/** The climbs that are not deleted, newest first. */
export function diaryOrder(rows) {
  return rows
    .filter((row) => !row.deleted)
    .sort(
      (a, b) =>
        descending(a.climbed_on, b.climbed_on) || descending(a.created_at, b.created_at) || descending(a.id, b.id),
    );
}

/** Splits climbs that are in diary order into `{ year, data }` sections. */
export function groupByYear(climbs) {
  const sections = [];
  for (const climb of climbs) {
    const year = climb.climbed_on.slice(0, 4);
    if (sections[sections.length - 1]?.year !== year) sections.push({ year, data: [] });
    sections[sections.length - 1].data.push(climb);
  }
  return sections;
}

export function isRepeat(climbs, { id, peak_id, climbed_on }) {
  return climbs.some((climb) => climb.climbed_on === climbed_on && climb.peak_id === peak_id && climb.id !== id);
}
