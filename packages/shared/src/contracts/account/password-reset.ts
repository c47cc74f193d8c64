import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { emailSchema, passwordSchema, sessionSchema } from '../auth';

export const RESET_CODE = { digits: 8, minutes: 15, tries: 5, resendSeconds: 60, perHour: 5 } as const;

/** Also as a Chinese keyboard types it, in full-width digits, or pasted with spaces. */
const codeSchema = z
  .string()
  .max(40)
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE.digits}}$`));

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({ email: emailSchema, code: codeSchema, password: passwordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordResetEndpoints = defineEndpoints({
  sendCode: {
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'E-mail a reset code. The reply is the same whether or not the address has an account',
    access: 'open',
    rate: 'credentials',
    body: resetRequestSchema,
    response: z.null(),
  },
  reset: {
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password with the code, end every session and start a new one',
    access: 'open',
    rate: 'credentials',
    body: passwordResetSchema,
    response: sessionSchema,
  },
});
