import { about } from './about';
import { common } from './common';
import { dua } from './dua';
import { library } from './library';
import { location } from './location';
import { memorize } from './memorize';
import { names } from './names';
import { onboarding } from './onboarding';
import { prayer } from './prayer';
import { programs } from './programs';
import { qibla } from './qibla';
import { reminders } from './reminders';
import { settings } from './settings';
import { share } from './share';
import { sources } from './sources';
import { tasbeeh } from './tasbeeh';
import { time } from './time';
import { timetable } from './timetable';
import { today } from './today';
import { weather } from './weather';

export const ar = {
  about,
  common,
  dua,
  library,
  location,
  memorize,
  names,
  onboarding,
  prayer,
  programs,
  qibla,
  reminders,
  settings,
  share,
  sources,
  tasbeeh,
  time,
  timetable,
  today,
  weather,
} as const;
