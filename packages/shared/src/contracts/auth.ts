import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { PLANS } from '../limits';
import { LOCALES, localeOf } from '../locale';
import { instantSchema, marketSchema } from './common';

export const ROLES = ['user', 'editor'] as const;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  displayName: z.string(),
  plan: z.enum(PLANS),
  premiumUntil: instantSchema.nullable(),
  role: z.enum(ROLES),
  locale: z.enum(LOCALES),
  realtimeMarkets: z.array(marketSchema),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(8).max(128);
export const displayNameSchema = z.string().trim().min(1).max(60);
const languageTagSchema = z
  .string()
  .regex(/^(en|zh|yue)(-[a-z]{2,4}){0,2}$/i, 'Expected en or zh-Hant')
  .transform(localeOf);

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1).max(128) });
export type SignIn = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  displayName: displayNameSchema,
  locale: languageTagSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const profileChangeSchema = z.object({ displayName: displayNameSchema, locale: languageTagSchema }).partial();

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Left out for browsers, which get it in an HttpOnly cookie.'),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const refreshTokenBody = z.object({ refreshToken: z.string().max(200).optional() }).default({});

export const authEndpoints = defineEndpoints({
  signUp: {
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account',
    access: 'open',
    rate: 'credentials',
    status: 201,
    body: signUpSchema,
    response: sessionSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in by e-mail and password',
    access: 'open',
    rate: 'credentials',
    body: signInSchema,
    response: sessionSchema,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange the refresh token for new tokens',
    access: 'open',
    body: refreshTokenBody,
    response: sessionSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the session named by either token',
    access: 'open',
    body: refreshTokenBody,
    response: z.null(),
  },
  me: { method: 'get', path: '/me', summary: 'The signed-in user', access: 'user', response: userSchema },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Change the display name or language',
    access: 'user',
    body: profileChangeSchema,
    response: userSchema,
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and everything it owns',
    access: 'user',
    response: z.null(),
  },
});
