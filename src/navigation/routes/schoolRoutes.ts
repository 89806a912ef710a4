import type { RouteTable } from './routeTable';

export type SchoolParamList = {
  SchoolAdmin: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Backup: { classId?: string };
};

export const schoolRoutes: RouteTable<SchoolParamList> = {};
