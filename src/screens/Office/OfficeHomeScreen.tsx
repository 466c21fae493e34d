export { ParentHomeScreen as OfficeHomeScreen } from '../Home/ParentHomeScreen';
