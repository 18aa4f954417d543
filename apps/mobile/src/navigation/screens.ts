import type { ComponentType } from 'react';
import { CandidateSearchScreen } from '@/features/candidate-search/candidate-search-screen';
import { CheckEmailScreen } from '@/features/auth/check-email-screen';
import { RoleChoiceScreen } from '@/features/auth/role-choice-screen';
import { WelcomeScreen } from '@/features/auth/welcome-screen';
import { CompanyPageScreen } from '@/features/discovery/company-page-screen';
import { HomeScreen } from '@/features/discovery/home/home-screen';
import { JobDetailScreen } from '@/features/discovery/job-detail/job-detail-screen';
import { SavedJobsScreen } from '@/features/discovery/saved-jobs-screen';
import { InboxScreen } from '@/features/notifications/inbox-screen';
import { NotificationListener } from '@/features/notifications/notification-listener';
import { PlansScreen } from '@/features/plans/plans-screen';
import { JobEditorScreen } from '@/features/recruiter-jobs/job-editor-screen';
import { RecruiterHomeScreen } from '@/features/recruiter-jobs/recruiter-home-screen';
import { CompanyEditScreen } from '@/features/company/company-edit-screen';
import { CompanyScreen } from '@/features/company/company-screen';
import { CompanySetupScreen } from '@/features/company/company-setup-screen';
import { ProfileEditScreen } from '@/features/profile/profile-edit-screen';
import { ProfileSetupScreen } from '@/features/profile/setup/profile-setup-screen';
import { ProfileScreen } from '@/features/profile/summary/profile-screen';
import { ReferralsScreen } from '@/features/referrals/referrals-screen';
import { DeleteAccountScreen } from '@/features/settings/delete-account-screen';
import { HiddenCompaniesScreen } from '@/features/settings/hidden-companies-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { ApplicantDetailScreen } from '@/features/applicants/applicant-detail-screen';
import { ApplicantEvents } from '@/features/applicants/applicant-events';
import { ApplicantsScreen } from '@/features/applicants/applicants-screen';
import { ApplicationDetailScreen } from '@/features/applications/application-detail-screen';
import { ApplicationEvents } from '@/features/applications/application-events';
import { ApplicationsScreen } from '@/features/applications/applications-screen';
import { ApplyScreen } from '@/features/applications/apply-screen';
import { AssessmentResultScreen } from '@/features/assessment/assessment-result-screen';
import { AssessmentScreen } from '@/features/assessment/assessment-screen';
import { AssessmentSync } from '@/features/assessment/assessment-sync';
import { LeaderboardScreen } from '@/features/leaderboard/leaderboard-screen';
import { LearnScreen } from '@/features/learn/learn-screen';
import { TestAttemptScreen } from '@/features/mock-tests/test-attempt-screen';
import { TestIntroScreen } from '@/features/mock-tests/test-intro-screen';
import { TestReviewScreen } from '@/features/mock-tests/test-review-screen';
import { TestSync } from '@/features/mock-tests/test-sync';
import { LabScreen } from '@/features/training/lab-screen';
import { PathDetailScreen } from '@/features/training/path-detail-screen';
import { TrainingCatalogScreen } from '@/features/training/training-catalog-screen';
import type { ScreenProps, StackParams, TabParams } from './route-params';

type Screens = { [Name in Exclude<keyof StackParams, 'Tabs'>]: ComponentType<ScreenProps<Name>> } & Record<
  keyof TabParams,
  ComponentType
>;

// prettier-ignore
export const SCREENS: Screens = {
  Apply: ApplyScreen,
  Welcome: WelcomeScreen,
  CheckEmail: CheckEmailScreen,
  RoleChoice: RoleChoiceScreen,
  Applications: ApplicationsScreen,
  ApplicationDetail: ApplicationDetailScreen,
  Jobs: RecruiterHomeScreen,
  JobEditor: JobEditorScreen,
  Search: CandidateSearchScreen,
  Applicants: ApplicantsScreen,
  ApplicantDetail: ApplicantDetailScreen,
  Home: HomeScreen,
  JobDetail: JobDetailScreen,
  SavedJobs: SavedJobsScreen,
  CompanyPage: CompanyPageScreen,
  Learn: LearnScreen,
  Rank: LeaderboardScreen,
  TestIntro: TestIntroScreen,
  TestAttempt: TestAttemptScreen,
  TestReview: TestReviewScreen,
  Assessment: AssessmentScreen,
  AssessmentResult: AssessmentResultScreen,
  TrainingCatalog: TrainingCatalogScreen,
  PathDetail: PathDetailScreen,
  Lab: LabScreen,
  ProfileSetup: ProfileSetupScreen,
  ProfileEdit: ProfileEditScreen,
  Profile: ProfileScreen,
  CompanySetup: CompanySetupScreen,
  CompanyEdit: CompanyEditScreen,
  Company: CompanyScreen,
  Plans: PlansScreen,
  Referrals: ReferralsScreen,
  Inbox: InboxScreen,
  Settings: SettingsScreen,
  HiddenCompanies: HiddenCompaniesScreen,
  DeleteAccount: DeleteAccountScreen,
};

/** Mounted once while an onboarded user is signed in: socket listeners, queue synchronisation, push registration. */
// prettier-ignore
export const SESSION_COMPONENTS: ComponentType[] = [
  AssessmentSync,
  TestSync,
  NotificationListener,
  ApplicantEvents,
  ApplicationEvents,
];
