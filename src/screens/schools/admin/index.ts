export { AdminHomeScreen } from './AdminHomeScreen';
export { SchoolAdminScreen } from './SchoolAdminScreen';
