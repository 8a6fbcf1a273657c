import { HomeScreen } from '../screens/HomeScreen';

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
export const stackScreens = {};
