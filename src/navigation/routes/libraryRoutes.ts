import { LibraryScreen } from '../../screens/library/LibraryScreen';
import type { RouteTable } from './routeTable';

export type LibraryParamList = {
  Library: undefined;
};

export const libraryRoutes: RouteTable<LibraryParamList> = {
  Library: { path: 'library', component: LibraryScreen },
};
