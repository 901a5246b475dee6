import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ArPiece } from './ar';
import type { PickedProduct } from './catalog';
import type { ObjectRouteParams } from './objects';

/** What the user tried to do before the Paywall opened. It selects the headline. */
export type PaywallReason =
  | 'plan_limit'
  | 'read_only_plan'
  | 'offline_limit'
  | 'credits'
  | 'full_catalog'
  | 'scene'
  | 'ar'
  | 'share'
  | 'export'
  | 'render'
  | 'photo_plan'
  | 'photo_3d'
  | 'ads'
  | 'browse';

export type TabParamList = {
  Plans: undefined;
  Catalog: undefined;
  Ar: undefined;
  Gallery: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Intro: undefined;
  Welcome: { isNewUser: boolean } | undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { token: string };
  SharedPlan: { token: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewPlan: undefined;
  /** With a `jobId` it shows that job in place of the first step. */
  PhotoToPlan: { jobId: string } | undefined;
  RecentlyDeleted: undefined;
  Editor: { planId: string; pickedProduct?: PickedProduct };
  Scene: { planId: string; pickedProduct?: PickedProduct };
  /** The route named `originRouteName` receives the `pickedProduct` parameter. */
  ProductPicker: { planId: string; originRouteName: string };
  /** Without a `piece` the first in the tray is shown. The items of `planId` lead the tray. */
  ArView: { piece?: ArPiece; planId?: string };
  ArProductPicker: undefined;
  Objects: ObjectRouteParams;
  Object: ObjectRouteParams & { objectId: string };
  PhotoTo3d: ObjectRouteParams;
  /** Without a `planId` the user chooses a plan first. */
  Studio: { planId?: string };
  RenderThread: { threadId: string };
  RenderViewer: { threadId: string; renderingId: string };
  Paywall: { reason: PaywallReason };
  CreditHistory: undefined;
  ChangePassword: undefined;
  Help: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

declare global {
  // React Navigation types `useNavigation` through this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
