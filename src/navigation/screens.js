import { ActiveTripScreen } from '../screens/ActiveTripScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NameSignScreen } from '../screens/NameSignScreen';
import { TripSummaryScreen } from '../screens/TripSummaryScreen';

// Each key is a route name. The first screen of a group is the one that it opens with.

export const signedOutScreens = {
  SignIn: () => null,
};

export const onboardingScreens = {
  Permissions: () => null,
};

export const tabScreens = {
  Home: HomeScreen,
};

/** Pushed over the tabs. */
export const stackScreens = {
  ActiveTrip: ActiveTripScreen,
  NameSign: NameSignScreen,
  TripSummary: TripSummaryScreen,
};
