import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AllowanceParams } from '../screens/Allowance/routes';
import type { CampMapParams } from '../screens/CampMap/routes';
import type { ChildParams } from '../screens/Child/routes';
import type { DocumentsParams } from '../screens/Documents/routes';
import type { GalleryParams } from '../screens/Gallery/routes';
import type { HomeSchoolParams } from '../screens/HomeSchool/routes';
import type { LessonsParams } from '../screens/Lessons/routes';
import type { NoticesParams } from '../screens/Notices/routes';
import type { OfficeParams } from '../screens/Office/routes';
import type { PrivacyParams } from '../screens/Privacy/routes';
import type { QuestionsParams } from '../screens/Questions/routes';
import type { UpdatesParams } from '../screens/Updates/routes';
import type { UpdateKind } from '../services/updates';

export type TabParams = {
  Home: undefined;
  Updates: { kind?: UpdateKind } | undefined;
  Questions: undefined;
  Alerts: undefined;
  Profile: undefined;
};

type SharedParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PhotoViewer: { imageKeys: string[]; initialIndex: number };
  Outbox: undefined;
  NotificationSettings: undefined;
};

export type StackParams = SharedParams &
  AllowanceParams &
  CampMapParams &
  ChildParams &
  DocumentsParams &
  GalleryParams &
  HomeSchoolParams &
  LessonsParams &
  NoticesParams &
  OfficeParams &
  PrivacyParams &
  QuestionsParams &
  UpdatesParams;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This types useNavigation.
    interface RootParamList extends StackParams {}
    interface Theme {
      isMotionReduced?: boolean;
    }
  }
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

export const rootNavigation = createNavigationContainerRef<StackParams>();

/** A form rises from the bottom. It is not a native modal, which would cover toasts and prompts. */
export function getFormPageOptions({ theme }: { theme: ReactNavigation.Theme }) {
  const animation = theme.isMotionReduced ? 'fade' : 'slide_from_bottom';
  return { animation, animationDuration: 250 } as const;
}
