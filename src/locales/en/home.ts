import type { home as korean } from '../ko/home';
import type { Translation } from '../translation';

export const home: Translation<typeof korean> = {
  campTime: 'Camp {{time}}',
  daysToGo: '{{count}} days',
  daysToGo_one: '1 day',
  untilCamp: 'until camp starts',
  dayNumber: 'Day {{count}}',
  untilReturn: '{{count}} days until home',
  untilReturn_one: '1 day until home',
  lastDay: 'Today is the last day',
  weekNumber: 'Week {{count}}',
  daysLeft: '{{count}} days left',
  daysLeft_one: '1 day left',
  finished: 'All done',
  finishedHint: 'Your records stay here',
  notice: 'Notice',
  todayPhotos: '{{name}} today',
  latestUpdate: 'Latest update',
  childProfile: 'About {{name}}',
  childProfileHint: 'Health note · photo consent · records',
};
