import { FavouritesScreen } from '../favourites/FavouritesScreen.js';
import { GuideScreen } from '../guide/GuideScreen.js';
import { ActorScreen } from '../more/ActorScreen.js';
import { ActorsScreen } from '../more/ActorsScreen.js';
import { ContactsScreen } from '../more/ContactsScreen.js';
import { HistoryScreen } from '../more/HistoryScreen.js';
import { MoreScreen } from '../more/MoreScreen.js';
import { RegionsScreen } from '../more/RegionsScreen.js';
import { SettingsScreen } from '../more/SettingsScreen.js';
import { SourcesScreen } from '../more/SourcesScreen.js';
import { SearchScreen } from '../search/SearchScreen.js';
import { OfficialTextScreen } from '../table/OfficialTextScreen.js';
import { TableScreen } from '../table/TableScreen.js';
import { WatchScreen } from '../watch/WatchScreen.js';

/** The tabs, in order. The first of a tab's `screens` is the root of its stack. */
export const TABS = {
  search: { icon: 'magnify', screens: { Search: SearchScreen } },
  favourites: { icon: 'star-outline', screens: { Favourites: FavouritesScreen } },
  watch: { icon: 'bell-outline', screens: { Watch: WatchScreen } },
  guide: { icon: 'compass-outline', screens: { Guide: GuideScreen } },
  more: {
    icon: 'dots-horizontal-circle-outline',
    screens: {
      More: MoreScreen,
      Actors: ActorsScreen,
      Regions: RegionsScreen,
      Contacts: ContactsScreen,
      History: HistoryScreen,
      Sources: SourcesScreen,
      Settings: SettingsScreen,
    },
  },
};

/** Screens of every stack, so that they open without leaving the current tab. */
export const SHARED_SCREENS = {
  Table: TableScreen,
  OfficialText: OfficialTextScreen,
  Actor: ActorScreen,
};
