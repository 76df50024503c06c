/** One climb at each precision of date, in diary order. */
export const REMEMBERED_CLIMBS = [
  { peak_id: 'musala', climbed_on: '2020-08-15', date_precision: 'day', notes: 'Ясно небе\nС Иван и Мария' },
  { peak_id: 'botev', climbed_on: '2020-08-01', date_precision: 'month', notes: 'Мъгла' },
  { peak_id: 'vihren', climbed_on: '2019-01-01', date_precision: 'year', notes: '' },
  { peak_id: 'ruy', climbed_on: '1900-01-01', date_precision: 'unknown', notes: 'Пак с Иван' },
];
