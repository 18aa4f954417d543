import type { ApplicantDetailDto, ApplicantDto, ApplicationDto } from '@/api/generated/api.schemas';

const APPLIED_AT = '2026-01-04T03:42:00.000Z';

const CANDIDATE = {
  name: 'Ananya Rao',
  degree: 'B.Tech',
  gradYear: 2026,
  city: 'Mysuru',
  rank: 128,
  bestTest: null,
  highlighted: false,
};

export function createApplication(overrides: Partial<ApplicationDto> = {}): ApplicationDto {
  return {
    id: 'application-1',
    status: 'applied',
    nextStatuses: ['withdrawn'],
    job: {
      id: 'job-1',
      title: 'Java Developer Trainee',
      location: 'Hyderabad',
      remote: false,
      availability: 'open',
      company: { id: 'company-1', name: 'Tarangi Labs', logoUrl: null },
    },
    coverNote: null,
    history: [{ status: overrides.status ?? 'applied', at: APPLIED_AT }],
    replyOverdue: false,
    createdAt: APPLIED_AT,
    updatedAt: APPLIED_AT,
    ...overrides,
  };
}

export function createApplicant(name: string, status: ApplicantDto['status'] = 'applied'): ApplicantDto {
  return { id: `id-${name}`, status, matchScore: 80, candidate: { ...CANDIDATE, name }, createdAt: APPLIED_AT };
}

export function createApplicantDetail(overrides: Partial<ApplicantDetailDto> = {}): ApplicantDetailDto {
  return {
    id: 'application-1',
    status: 'viewed',
    nextStatuses: ['shortlisted', 'interview', 'offered', 'rejected'],
    jobId: 'job-1',
    jobTitle: 'Junior Backend Engineer',
    candidate: {
      ...CANDIDATE,
      college: 'Kaveri Institute',
      bio: '',
      skills: ['Java'],
      tests: [],
      traits: null,
      email: 'ananya@example.com',
      resume: null,
    },
    match: null,
    coverNote: null,
    note: '',
    history: [{ status: overrides.status ?? 'viewed', at: APPLIED_AT }],
    ...overrides,
  };
}
