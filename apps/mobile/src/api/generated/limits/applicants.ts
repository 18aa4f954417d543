import zod from 'zod';

export const changeApplicantStatusesBodyMessageMin = 0;
export const changeApplicantStatusesBodyMessageMax = 1000;
export const changeApplicantStatusesBodyInterviewLocationMin = 0;
export const changeApplicantStatusesBodyInterviewLocationMax = 300;
export const changeApplicantStatusesBodyInterviewMeetingUrlMax = 1000;
export const changeApplicantStatusesBodyApplicationIdsMax = 1000;
export const changeApplicantStatusesBodyFilterSkillMin = 0;
export const changeApplicantStatusesBodyFilterSkillMax = 100;
export const changeApplicantStatusesBodyFilterCityMin = 0;
export const changeApplicantStatusesBodyFilterCityMax = 100;
export const changeApplicantStatusesBodyFilterGradYearMin = 1950;
export const changeApplicantStatusesBodyFilterGradYearMax = 2100;
export const changeApplicantStatusesBodyFilterMinTestScoreMin = 0;
export const changeApplicantStatusesBodyFilterMinTestScoreMax = 100;
export const changeApplicantStatusesBodyFilterExcludedIdsMax = 1000;

export const changeApplicantStatusesBody = zod.object({
  status: zod.enum(['applied', 'viewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn']),
  message: zod
    .string()
    .min(changeApplicantStatusesBodyMessageMin)
    .max(changeApplicantStatusesBodyMessageMax)
    .optional()
    .describe('Shown to the candidate.'),
  interview: zod
    .object({
      startsAt: zod.string().datetime({}),
      location: zod
        .string()
        .min(changeApplicantStatusesBodyInterviewLocationMin)
        .max(changeApplicantStatusesBodyInterviewLocationMax)
        .optional(),
      meetingUrl: zod.string().max(changeApplicantStatusesBodyInterviewMeetingUrlMax).optional(),
    })
    .optional()
    .describe('Needs a location or a meetingUrl. Required to reschedule.'),
  applicationIds: zod
    .array(zod.string().uuid())
    .max(changeApplicantStatusesBodyApplicationIdsMax)
    .optional()
    .describe('Send either this or filter.'),
  filter: zod
    .object({
      status: zod
        .enum(['applied', 'viewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn'])
        .optional(),
      skill: zod
        .string()
        .min(changeApplicantStatusesBodyFilterSkillMin)
        .max(changeApplicantStatusesBodyFilterSkillMax)
        .optional(),
      city: zod
        .string()
        .min(changeApplicantStatusesBodyFilterCityMin)
        .max(changeApplicantStatusesBodyFilterCityMax)
        .optional(),
      gradYear: zod
        .number()
        .min(changeApplicantStatusesBodyFilterGradYearMin)
        .max(changeApplicantStatusesBodyFilterGradYearMax)
        .optional(),
      minTestScore: zod
        .number()
        .min(changeApplicantStatusesBodyFilterMinTestScoreMin)
        .max(changeApplicantStatusesBodyFilterMinTestScoreMax)
        .optional()
        .describe('Compared with the best score on any track.'),
      excludedStatuses: zod
        .array(zod.enum(['applied', 'viewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn']))
        .optional()
        .describe('Leaves out applicants in these statuses.'),
      excludedIds: zod
        .array(zod.string().uuid())
        .max(changeApplicantStatusesBodyFilterExcludedIdsMax)
        .optional()
        .describe('Leaves out these applications.'),
      appliedUntil: zod
        .string()
        .datetime({})
        .optional()
        .describe('The listedAt of the list on screen, so that later arrivals are left out.'),
    })
    .optional()
    .describe('An empty object selects every applicant.'),
});

export const saveApplicantNoteBodyNoteMin = 0;
export const saveApplicantNoteBodyNoteMax = 2000;

export const saveApplicantNoteBody = zod.object({
  note: zod
    .string()
    .min(saveApplicantNoteBodyNoteMin)
    .max(saveApplicantNoteBodyNoteMax)
    .describe('Empty text removes the note.'),
});
