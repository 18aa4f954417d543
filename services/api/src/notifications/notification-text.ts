import type { NotificationRow } from './notification-rows.js';

export interface NotificationText {
  title: string;
  body: string;
}

function getStatusText({ status, jobTitle, companyName }: NotificationRow): NotificationText {
  switch (status) {
    case 'viewed':
      return { title: 'Application viewed', body: `${companyName} opened your application for ${jobTitle}.` };
    case 'shortlisted':
      return { title: "You're shortlisted", body: `${companyName} shortlisted you for ${jobTitle}.` };
    case 'interview':
      return { title: 'You have an interview', body: `${companyName} wants to meet you for ${jobTitle}.` };
    case 'offered':
      return { title: 'You got an offer', body: `${companyName} offered you the ${jobTitle} role.` };
    case 'rejected':
      return {
        title: 'Not selected this time',
        body: `${companyName} isn't moving ahead with your application for ${jobTitle}.`,
      };
    default:
      return { title: 'Application updated', body: `Your application for ${jobTitle} at ${companyName} changed.` };
  }
}

/** Returns the wording of both the inbox item and its push. */
export function getNotificationText(notification: NotificationRow): NotificationText {
  const { jobTitle, companyName, eventCount, points } = notification;
  switch (notification.type) {
    case 'application_status':
      return getStatusText(notification);
    case 'interview_rescheduled':
      return {
        title: 'Interview changed',
        body: `${companyName} changed the details of your interview for ${jobTitle}.`,
      };
    case 'job_deleted':
      return { title: 'Job removed', body: `${jobTitle} at ${companyName} is no longer on Firstrung.` };
    case 'job_taken_down':
      return {
        title: 'Your job was taken down',
        body: `We removed ${jobTitle} after a review. See why under Closed jobs.`,
      };
    case 'invitation':
      return {
        title: "You're invited to apply",
        body: `${companyName} saw your profile and invited you to apply for ${jobTitle}.`,
      };
    case 'new_applicants':
      return { title: eventCount === 1 ? '1 new applicant' : `${eventCount} new applicants`, body: jobTitle };
    case 'referral_qualified':
      return { title: `You earned ${points} points`, body: 'A friend you invited completed their profile and a test.' };
  }
}
