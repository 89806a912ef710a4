import type { RouteTable } from './routeTable';

export type LibraryParamList = {
  Library: undefined;
};

export const libraryRoutes: RouteTable<LibraryParamList> = {};
