import zod from 'zod';

export const verifyReceiptBodySourceMax = 50;
export const verifyReceiptBodyReceiptMax = 20000;

export const verifyReceiptBody = zod.object({
  source: zod.string().min(1).max(verifyReceiptBodySourceMax),
  receipt: zod.string().min(1).max(verifyReceiptBodyReceiptMax),
});
