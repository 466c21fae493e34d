export { ParentHomeScreen as TeacherTodayScreen } from '../Home/ParentHomeScreen';
