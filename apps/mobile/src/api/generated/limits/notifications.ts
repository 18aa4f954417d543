import zod from 'zod';

export const registerDeviceBodyTokenMax = 512;

export const registerDeviceBody = zod.object({
  token: zod.string().min(1).max(registerDeviceBodyTokenMax),
  platform: zod.enum(['ios', 'android']),
});

export const updatePushSettingBody = zod.object({
  category: zod.enum(['applicationUpdates', 'invitations', 'referrals', 'newApplicants']),
  enabled: zod.boolean(),
});
