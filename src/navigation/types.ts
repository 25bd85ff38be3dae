import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Jobs: undefined;
  Buildings: undefined;
  Suppliers: undefined;
  Attendance: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Onboarding: undefined;

  // Both roles
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditProfile: undefined;
  JobDetail: { jobId: string };
  JobVisits: { jobId: string };
  Updates: { jobId: string };
  WorkReport: { jobId: string };
  Statement: { jobId: string };
  DocumentViewer: { fileKey: string; fileName: string; localUri?: string };

  // Administrator
  NewJob: { buildingId?: string; supplierId?: string } | undefined;
  ReassignJob: { jobId: string };
  BuildingDetail: { buildingId: string };
  /** A new building opens after saving, unless `closesOnSave` is set. */
  BuildingForm: { buildingId?: string; closesOnSave?: boolean } | undefined;
  BuildingQrCode: { buildingId: string };
  BuildingDuvri: { buildingId: string };
  SupplierDetail: { linkId: string };
  SupplierForm: { linkId?: string } | undefined;

  // Supplier
  Administrators: undefined;
  JobAccepted: { jobId: string };
  Scanner: { jobId: string };
  Duvri: { jobId: string };
  UpdateComposer: { jobId: string };
  ReportLineForm: { jobId: string; kind: 'labour' | 'material'; lineId?: string };
  StatementForm: { jobId: string };
};

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
