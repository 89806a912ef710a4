import { createLazyComponent } from '../../components/lazyComponent';
import { DeleteAccountScreen } from '../../screens/schools/DeleteAccountScreen';
import { PrivacyScreen } from '../../screens/schools/PrivacyScreen';
import type { RouteTable } from './routeTable';

export type SchoolParamList = {
  SchoolAdmin: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Backup: { classId?: string };
};

export const schoolRoutes: RouteTable<SchoolParamList> = {
  SchoolAdmin: {
    path: 'settings/school',
    component: createLazyComponent(
      () => import('../../screens/schools/admin'),
      'SchoolAdminScreen',
    ),
  },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
  Privacy: { path: 'settings/privacy', component: PrivacyScreen },
  Backup: {
    path: 'settings/backup',
    component: createLazyComponent(
      () => import('../../screens/backup/BackupScreen'),
      'BackupScreen',
    ),
  },
};
