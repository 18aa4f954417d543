import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JobState } from '@/api/generated/api.schemas';
import type { PlanLimit } from '@/lib/errors';
import type { Track } from '@/lib/labels';

export type TabParams = {
  Home: undefined;
  Applications: undefined;
  Learn: undefined;
  Rank: undefined;
  Profile: undefined;
  Jobs: { state?: JobState } | undefined;
  Search: { jobId?: string } | undefined;
  Company: undefined;
};

export type StackParams = {
  Welcome: undefined;
  CheckEmail: { email: string };
  RoleChoice: undefined;
  ProfileSetup: undefined;
  CompanySetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  JobDetail: { jobId: string };
  Apply: { jobId: string };
  SavedJobs: undefined;
  CompanyPage: { companyId: string };
  ApplicationDetail: { applicationId: string };
  ProfileEdit: undefined;

  TestIntro: { track: Track };
  TestAttempt: { attemptId: string };
  TestReview: { attemptId: string };
  Assessment: undefined;
  AssessmentResult: { pointsGained?: number } | undefined;

  TrainingCatalog: undefined;
  PathDetail: { track: Track; week?: number };
  Lab: { track: Track; week: number };

  JobEditor: { jobId?: string } | undefined;
  Applicants: { jobId: string };
  ApplicantDetail: { applicationId: string; jobId: string };
  CompanyEdit: undefined;

  Plans: { limit?: PlanLimit } | undefined;
  Referrals: undefined;
  Inbox: undefined;
  Settings: undefined;
  HiddenCompanies: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

/** The argument of `useNavigation` where a component needs `push`, `replace` or `popTo`. */
export type StackNavigation = NativeStackNavigationProp<StackParams>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
