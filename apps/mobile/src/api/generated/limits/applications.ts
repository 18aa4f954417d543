import zod from 'zod';

export const applyToJobBodyCoverNoteMin = 0;
export const applyToJobBodyCoverNoteMax = 1000;

export const applyToJobBody = zod.object({
  coverNote: zod.string().min(applyToJobBodyCoverNoteMin).max(applyToJobBodyCoverNoteMax).optional(),
});

export const changeApplicationStatusBodyMessageMin = 0;
export const changeApplicationStatusBodyMessageMax = 1000;
export const changeApplicationStatusBodyInterviewLocationMin = 0;
export const changeApplicationStatusBodyInterviewLocationMax = 300;
export const changeApplicationStatusBodyInterviewMeetingUrlMax = 1000;

export const changeApplicationStatusBody = zod.object({
  status: zod.enum(['applied', 'viewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn']),
  message: zod
    .string()
    .min(changeApplicationStatusBodyMessageMin)
    .max(changeApplicationStatusBodyMessageMax)
    .optional()
    .describe('Shown to the candidate.'),
  interview: zod
    .object({
      startsAt: zod.string().datetime({}),
      location: zod
        .string()
        .min(changeApplicationStatusBodyInterviewLocationMin)
        .max(changeApplicationStatusBodyInterviewLocationMax)
        .optional(),
      meetingUrl: zod.string().max(changeApplicationStatusBodyInterviewMeetingUrlMax).optional(),
    })
    .optional()
    .describe('Needs a location or a meetingUrl. Required to reschedule.'),
});
