import type { IconName } from '@/components/icon';
import type { StackParams, TabParams } from './route-params';

/** Where the user is in sign-in and onboarding. Only the routes of the current stage exist. */
export type Stage = 'signedOut' | 'roleChoice' | 'profileSetup' | 'companySetup' | 'candidate' | 'recruiter';

interface StackRoute {
  stages: Stage[];
  /** The deep-link path. A route without one opens only from inside the app. */
  path?: string;
  parse?: Record<string, (value: string) => unknown>;
  /** Slides up and has no swipe to go back, for a task that closes with a cross. */
  isTask?: boolean;
}

/** The first route of a stage is its start screen. */
export const STACK_ROUTES: Record<keyof StackParams, StackRoute> = {
  Welcome: { stages: ['signedOut'] },
  CheckEmail: { stages: ['signedOut'] },
  RoleChoice: { stages: ['roleChoice'] },
  ProfileSetup: { stages: ['profileSetup'] },
  CompanySetup: { stages: ['companySetup'] },
  Tabs: { stages: ['candidate', 'recruiter'] },

  JobDetail: { stages: ['candidate'], path: 'jobs/:jobId' },
  Apply: { stages: ['candidate'], path: 'jobs/:jobId/apply' },
  SavedJobs: { stages: ['candidate'], path: 'saved-jobs' },
  CompanyPage: { stages: ['candidate'], path: 'companies/:companyId' },
  ApplicationDetail: { stages: ['candidate'], path: 'applications/:applicationId' },
  ProfileEdit: { stages: ['candidate'], path: 'profile/edit' },

  TestIntro: { stages: ['candidate'], path: 'tests/:track' },
  TestAttempt: { stages: ['candidate'], path: 'test-attempts/:attemptId', isTask: true },
  TestReview: { stages: ['candidate'], path: 'test-attempts/:attemptId/review' },
  Assessment: { stages: ['candidate'], path: 'assessment', isTask: true },
  AssessmentResult: { stages: ['candidate'], path: 'assessment/result', parse: { pointsGained: Number } },

  TrainingCatalog: { stages: ['candidate'], path: 'training' },
  PathDetail: { stages: ['candidate'], path: 'training/:track', parse: { week: Number } },
  Lab: { stages: ['candidate'], path: 'training/:track/weeks/:week', parse: { week: Number }, isTask: true },

  JobEditor: { stages: ['recruiter'], path: 'job-editor/:jobId?' },
  Applicants: { stages: ['recruiter'], path: 'jobs/:jobId/applicants' },
  ApplicantDetail: { stages: ['recruiter'], path: 'jobs/:jobId/applicants/:applicationId' },
  CompanyEdit: { stages: ['recruiter'], path: 'company/edit' },

  Plans: { stages: ['candidate', 'recruiter'], path: 'plans', isTask: true },
  Referrals: { stages: ['candidate'], path: 'referrals' },
  Inbox: { stages: ['candidate', 'recruiter'], path: 'inbox' },
  Settings: { stages: ['candidate', 'recruiter'], path: 'settings' },
  HiddenCompanies: { stages: ['candidate'], path: 'settings/hidden-companies' },
  DeleteAccount: { stages: ['candidate', 'recruiter'], path: 'settings/delete-account' },
};

interface TabRoute {
  stage: Stage;
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TAB_ROUTES: Record<keyof TabParams, TabRoute> = {
  Home: { stage: 'candidate', path: 'home', icon: 'home-outline', activeIcon: 'home' },
  Applications: {
    stage: 'candidate',
    path: 'applications',
    icon: 'document-text-outline',
    activeIcon: 'document-text',
  },
  Learn: { stage: 'candidate', path: 'learn', icon: 'school-outline', activeIcon: 'school' },
  Rank: { stage: 'candidate', path: 'rank', icon: 'podium-outline', activeIcon: 'podium' },
  Profile: { stage: 'candidate', path: 'profile', icon: 'person-outline', activeIcon: 'person' },
  Jobs: { stage: 'recruiter', path: 'jobs', icon: 'briefcase-outline', activeIcon: 'briefcase' },
  Search: { stage: 'recruiter', path: 'search', icon: 'search-outline', activeIcon: 'search' },
  Company: { stage: 'recruiter', path: 'company', icon: 'business-outline', activeIcon: 'business' },
};

export const STACK_ROUTE_NAMES = Object.keys(STACK_ROUTES) as (keyof StackParams)[];
export const TAB_ROUTE_NAMES = Object.keys(TAB_ROUTES) as (keyof TabParams)[];
