import { admin } from './admin';
import { areas } from './areas';
import { chat } from './chat';
import { common } from './common';
import { device } from './device';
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
import { reports } from './reports';
import { reviews } from './reviews';
import { savedSearches } from './savedSearches';
import { settings } from './settings';
import { sharing } from './sharing';
import { welcome } from './welcome';

export const en = {
  admin,
  areas,
  chat,
  common,
  device,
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
  reports,
  reviews,
  savedSearches,
  settings,
  sharing,
  welcome,
};
