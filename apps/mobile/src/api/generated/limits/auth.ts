import zod from 'zod';

export const requestLoginLinkBodyEmailMax = 254;

export const requestLoginLinkBody = zod.object({
  email: zod.string().email().max(requestLoginLinkBodyEmailMax),
});

export const verifyLoginBodyTokenMin = 0;
export const verifyLoginBodyTokenMax = 200;
export const verifyLoginBodyEmailMax = 254;
export const verifyLoginBodyCodeMin = 0;
export const verifyLoginBodyCodeMax = 20;

export const verifyLoginBody = zod.object({
  token: zod.string().min(verifyLoginBodyTokenMin).max(verifyLoginBodyTokenMax).optional(),
  email: zod.string().email().max(verifyLoginBodyEmailMax).optional(),
  code: zod.string().min(verifyLoginBodyCodeMin).max(verifyLoginBodyCodeMax).optional(),
});
