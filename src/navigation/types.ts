import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../api/types';

export type TabParamList = {
  Home: undefined;
  News: { category?: Schemas['ArticleCategory'] } | undefined;
  /** `mapUnitId` is the unit selected on the map. */
  Units: { type?: Schemas['UnitType']; isMap?: boolean; mapUnitId?: string } | undefined;
  Emergency: undefined;
};

/** A new `clearedAt` clears the form for another check. */
type CheckFormParams = { clearedAt?: number } | undefined;

/** A report form continues the draft `localId`, or starts one. */
type ReportFormParams = { localId?: string; linkedNoticeId?: string } | undefined;

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  About: undefined;
  ViolationCheck: CheckFormParams;
  ViolationResult: { violation: Schemas['Violation'] };
  DocumentCheck: CheckFormParams;
  DocumentResult: { result: Schemas['DocumentCheckResult'] };
  CrimeReport: ReportFormParams;
  CorruptionReport: ReportFormParams;
  Feedback: ReportFormParams;
  ReportConfirmation: { localId: string };
  MyReports: undefined;
  ReportDetail: { localId: string };
  ServiceForm: { serviceId: string; localId?: string };
  ServiceLookup: { serviceId: string; clearedAt?: number };
  ServiceLookupResult: { serviceId: string; title: string; result: Schemas['LookupResult'] };
  ServicePage: { serviceId: string };
  ServiceUnavailable: { serviceId: string };
  /** `serviceId` is listed first. */
  SmsServices: { serviceId?: string } | undefined;
  Browser: { url: string; title?: string };
  Article: { articleId: string };
  MediaContacts: undefined;
  WantedNotices: { kind?: Schemas['NoticeKind'] } | undefined;
  WantedNotice: { noticeId: string };
  /** `faqItemId` is expanded. */
  Faq: { faqItemId?: string } | undefined;
  Unit: { unitId: string };
  LiveView: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged by declaration
    interface RootParamList extends StackParamList {}
  }
}
