// All that the first screen can do without. In a browser this is one file, fetched right after that screen.
export { OverlayHost } from '../components/sheets/overlay_host';
export { AchievementsList } from '../screens/lists/achievements_list';
export { DiaryList } from '../screens/lists/diary_list';
export { PeaksList } from '../screens/lists/peaks_list';
export { MapScreen } from '../screens/map';
export { AddManyPage } from '../screens/pages/add_many_page';
export { PeakPage } from '../screens/pages/peak_page';
export { SharePage } from '../screens/pages/share_page';
export { SettingsScreen } from '../screens/settings';
