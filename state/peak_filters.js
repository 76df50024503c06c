import { create } from 'zustand';

export const useFilters = create(() => ({
  query: '',
  range: null,
  region: null,
  difficulty: null,
  status: null,
  sort: 'elevation',
}));

export const changeFilters = (changes) => useFilters.setState(changes);

/** Clears the search and every filter but these, and keeps the order. */
export const showOnly = (filters) =>
  useFilters.setState(({ sort }) => ({ ...useFilters.getInitialState(), sort, ...filters }));
