/** The address of each screen in a browser. None may be an API route, as the same server answers both. */
export const links = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Peaks: 'peaks', Map: 'map', Diary: 'diary', Settings: 'settings' } },
      Peak: 'peaks/:id',
      Achievements: 'badges',
      AddMany: 'add-many',
      ShareCard: 'share',
      SignIn: 'sign-in',
      Welcome: 'welcome',
    },
  },
};
