import type { Translations } from '../en';
import account from './account.json';
import backup from './backup.json';
import badges from './badges.json';
import common from './common.json';
import focus from './focus.json';
import gym from './gym.json';
import items from './items.json';
import month from './month.json';
import overview from './overview.json';
import projects from './projects.json';
import quickText from './quickText.json';
import reading from './reading.json';
import reminders from './reminders.json';
import replan from './replan.json';
import search from './search.json';
import settings from './settings.json';
import sources from './sources.json';
import stats from './stats.json';
import timers from './timers.json';
import tracking from './tracking.json';
import welcome from './welcome.json';
import wheel from './wheel.json';
import widgets from './widgets.json';
import work from './work.json';

export const de: Translations = {
  account,
  backup,
  badges,
  common,
  focus,
  gym,
  items,
  month,
  overview,
  projects,
  quickText,
  reading,
  reminders,
  replan,
  search,
  settings,
  sources,
  stats,
  timers,
  tracking,
  welcome,
  wheel,
  widgets,
  work,
};
