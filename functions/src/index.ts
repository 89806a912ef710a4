import { onSchedule } from 'firebase-functions/scheduler';

import * as deletion from './accounts/deletion';
import { runSweep } from './accounts/sweep';
import { defineCallable, RUNTIME_OPTIONS } from './callable';
import * as administration from './schools/administration';
import * as invites from './schools/invites';
import * as membership from './schools/membership';
import * as providers from './sso/providers';
import * as signIn from './sso/signIn';

export const listSsoProviders = defineCallable('listSsoProviders', providers.listSsoProviders);
export const startSsoSignIn = defineCallable('startSsoSignIn', signIn.startSsoSignIn);
export const finishSsoSignIn = defineCallable('finishSsoSignIn', signIn.finishSsoSignIn);

export const getSchoolOverview = defineCallable(
  'getSchoolOverview',
  administration.getSchoolOverview,
);
export const saveSchool = defineCallable('saveSchool', administration.saveSchool);
export const removeTeacher = defineCallable('removeTeacher', administration.removeTeacher);
export const createInvites = defineCallable('createInvites', invites.createInvites);
export const revokeInvite = defineCallable('revokeInvite', invites.revokeInvite);

export const getInvite = defineCallable('getInvite', membership.getInvite);
export const answerInvite = defineCallable('answerInvite', membership.answerInvite);
export const getMembership = defineCallable('getMembership', membership.getMembership);
export const leaveSchool = defineCallable('leaveSchool', membership.leaveSchool);

export const deleteAccount = defineCallable('deleteAccount', deletion.deleteAccount);
export const getAccountStatus = defineCallable('getAccountStatus', deletion.getAccountStatus);
export const runDailySweep = onSchedule(
  { ...RUNTIME_OPTIONS, schedule: 'every day 03:00', timeZone: 'Europe/Berlin' },
  runSweep,
);
