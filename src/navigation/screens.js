import { ActiveTripScreen } from '../screens/ActiveTripScreen';
import { AddBankAccountScreen } from '../screens/AddBankAccountScreen';
import { AddCardScreen } from '../screens/AddCardScreen';
import { DispatchReadinessScreen } from '../screens/DispatchReadinessScreen';
import { DocumentPhotoScreen } from '../screens/DocumentPhotoScreen';
import { DocumentsScreen } from '../screens/DocumentsScreen';
import { EarningsScreen } from '../screens/EarningsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LicenceScreen } from '../screens/LicenceScreen';
import { NameSignScreen } from '../screens/NameSignScreen';
import { NewPasswordScreen } from '../screens/NewPasswordScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { OrderDetailScreen } from '../screens/OrderDetailScreen';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { PayoutHistoryScreen } from '../screens/PayoutHistoryScreen';
import { PayoutMethodsScreen } from '../screens/PayoutMethodsScreen';
import { PayoutScreen } from '../screens/PayoutScreen';
import { PermissionsScreen } from '../screens/PermissionsScreen';
import { PersonalDetailsScreen } from '../screens/PersonalDetailsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReservationsScreen } from '../screens/ReservationsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StatementsScreen } from '../screens/StatementsScreen';
import { TripSummaryScreen } from '../screens/TripSummaryScreen';
import { VehicleScreen } from '../screens/VehicleScreen';
import { WithdrawScreen } from '../screens/WithdrawScreen';

// Each key is a route name. The first screen of a group is the one that it opens with.

export const signedOutScreens = {
  SignIn: SignInScreen,
  PasswordReset: PasswordResetScreen,
  NewPassword: NewPasswordScreen,
};

export const onboardingScreens = {
  Permissions: PermissionsScreen,
};

export const tabScreens = {
  Home: HomeScreen,
  Reservations: ReservationsScreen,
  Earnings: EarningsScreen,
  Profile: ProfileScreen,
};

/** Pushed over the tabs. */
export const stackScreens = {
  PersonalDetails: PersonalDetailsScreen,
  Vehicle: VehicleScreen,
  Licence: LicenceScreen,
  Documents: DocumentsScreen,
  DocumentPhoto: DocumentPhotoScreen,
  DispatchReadiness: DispatchReadinessScreen,
  OrderDetail: OrderDetailScreen,
  Notifications: NotificationsScreen,
  ActiveTrip: ActiveTripScreen,
  NameSign: NameSignScreen,
  TripSummary: TripSummaryScreen,
  Withdraw: WithdrawScreen,
  Payout: PayoutScreen,
  PayoutHistory: PayoutHistoryScreen,
  PayoutMethods: PayoutMethodsScreen,
  AddBankAccount: AddBankAccountScreen,
  AddCard: AddCardScreen,
  Statements: StatementsScreen,
};
