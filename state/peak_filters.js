import { create } from 'zustand';
import { account } from './services';

export const useFilters = create(() => ({
  query: '',
  range: null,
  region: null,
  difficulty: null,
  status: null,
  sort: 'match',
}));

export const changeFilters = (changes) => useFilters.setState(changes);

/** Clears the search and every filter but these, and keeps the order. */
export const showOnly = (filters) =>
  useFilters.setState(({ sort }) => ({ ...useFilters.getInitialState(), sort, ...filters }));

export const useDiaryQuery = create(() => '');

export const setDiaryQuery = (query) => useDiaryQuery.setState(query);

// What one hiker looked for is not the next one's business. A guest who signs in is still the same hiker.
account.store.subscribe(({ session }, before) => {
  if (!before.session || before.session.userId === session?.userId) return;
  changeFilters(useFilters.getInitialState());
  setDiaryQuery('');
});
