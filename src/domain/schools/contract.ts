import { z } from 'zod';

/** Frankfurt. */
export const FUNCTIONS_REGION = 'europe-west3';

/** The path of the redirect URI that a school registers with its provider. */
export const SSO_REDIRECT_PATH = 'sso-callback';

export const INVITE_VALIDITY_DAYS = 14;
export const MAX_INVITES_PER_REQUEST = 200;
export const MAX_SCHOOL_NAME_LENGTH = 80;

/** Why a call was refused. A function sends it as `details.reason` of its error. */
export const refusalReasonSchema = z.enum([
  'invalid-request',
  'sign-in-required',
  'account-deleted',
  'unknown-provider',
  'provider-unavailable',
  'invalid-token',
  'sign-in-expired',
  'role-not-allowed',
  'admin-required',
  'school-not-found',
  'teacher-not-found',
  'invite-not-found',
  'invite-expired',
  'invite-revoked',
  'invite-used',
  'other-school',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

const schoolNameSchema = z.string().trim().min(1).max(MAX_SCHOOL_NAME_LENGTH);
export const inviteEmailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

/** Excludes "/" and ".", so that a value can never address another Firestore path. */
const identifierSchema = z.string().regex(/^[\w-]{1,128}$/);
const emptyRequestSchema = z.object({});

/** The request of each callable function, by function name. */
export const requestSchemas = {
  listSsoProviders: emptyRequestSchema,
  startSsoSignIn: z.object({ providerId: identifierSchema }),
  finishSsoSignIn: z.object({
    nonce: identifierSchema,
    code: z.string().min(1).max(8192),
    codeVerifier: z.string().min(43).max(128),
    redirectUri: z.string().min(1).max(2048),
  }),
  getSchoolOverview: emptyRequestSchema,
  saveSchool: z.object({ name: schoolNameSchema }),
  removeTeacher: z.object({ uid: identifierSchema }),
  createInvites: z.object({
    emails: z.array(inviteEmailSchema).min(1).max(MAX_INVITES_PER_REQUEST),
  }),
  revokeInvite: z.object({ inviteId: identifierSchema }),
  getInvite: z.object({ token: identifierSchema }),
  answerInvite: z.object({ token: identifierSchema, answer: z.enum(['accepted', 'declined']) }),
  getMembership: emptyRequestSchema,
  leaveSchool: emptyRequestSchema,
  deleteAccount: z.object({ uid: identifierSchema }),
  getAccountStatus: z.object({ uid: identifierSchema }),
};

export type Role = 'teacher' | 'admin';
export type InviteStatus = 'pending' | 'accepted' | 'declined' | 'revoked';

export interface SsoProviderSummary {
  id: string;
  name: string;
}

export interface AuthorizationParameters {
  authorizationEndpoint: string;
  clientId: string;
  scopes: string[];
  nonce: string;
}

export interface TeacherSummary {
  uid: string;
  displayName: string;
  invitedEmail: string;
}

export interface InviteSummary {
  id: string;
  email: string;
  status: InviteStatus | 'expired';
  expiresAt: string;
}

export interface SchoolOverview {
  /** Null until an administrator has created the school. */
  schoolName: string | null;
  teachers: TeacherSummary[];
  invites: InviteSummary[];
}

export interface CreatedInvite {
  id: string;
  email: string;
  token: string;
}

export interface InviteDetails {
  schoolName: string;
  email: string;
}

interface Responses {
  listSsoProviders: SsoProviderSummary[];
  startSsoSignIn: AuthorizationParameters;
  finishSsoSignIn: { customToken: string };
  getSchoolOverview: SchoolOverview;
  saveSchool: void;
  removeTeacher: void;
  createInvites: CreatedInvite[];
  revokeInvite: void;
  getInvite: InviteDetails;
  answerInvite: void;
  getMembership: { schoolName: string | null };
  leaveSchool: void;
  deleteAccount: void;
  getAccountStatus: { isDeleted: boolean };
}

export type FunctionName = keyof typeof requestSchemas;
export type RequestOf<N extends FunctionName> = z.infer<(typeof requestSchemas)[N]>;
export type ResponseOf<N extends FunctionName> = Responses[N];
