import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickedFile } from '../device/device';
import type { Axis } from '../services/axes';

export type TabName = 'Home' | 'Routes' | 'History' | 'Cards' | 'Settings';
export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  RouteDetail: { routeId: string };
  /** Edits `hikeId`, or else starts a new hike, on `routeId` if that is given. */
  LogHike: { hikeId?: string; routeId?: string };
  Compare: undefined;
  /** Without `cardId`, the profile card. */
  CardPreview: { cardId?: string };
  Explanation: { axis: Axis };
  Goal: { routeId: string };
  Import: { files: PickedFile[] };
  Calculation: undefined;
  Safety: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends StackParams {}
  }
}
