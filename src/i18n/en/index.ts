import { admin } from './admin';
import { areas } from './areas';
import { chat } from './chat';
import { common } from './common';
import { discover } from './discover';
import { errors } from './errors';
import { favorites } from './favorites';
import { legal } from './legal';
import { listing } from './listing';
import { listingForm } from './listingForm';
import { matches } from './matches';
import { meetups } from './meetups';
import { navigation } from './navigation';
import { offers } from './offers';
import { profile } from './profile';
import { profileSetup } from './profileSetup';
import { push } from './push';
import { reports } from './reports';
import { reviews } from './reviews';
import { savedSearches } from './savedSearches';
import { settings } from './settings';
import { welcome } from './welcome';

export const en = {
  admin,
  areas,
  chat,
  common,
  discover,
  errors,
  favorites,
  legal,
  listing,
  listingForm,
  matches,
  meetups,
  navigation,
  offers,
  profile,
  profileSetup,
  push,
  reports,
  reviews,
  savedSearches,
  settings,
  welcome,
};
