import { agenda } from './en/agenda';
import { album } from './en/album';
import { alerts } from './en/alerts';
import { backup } from './en/backup';
import { calendar } from './en/calendar';
import { calm } from './en/calm';
import { cards } from './en/cards';
import { character } from './en/character';
import { common } from './en/common';
import { dates } from './en/dates';
import { editors } from './en/editors';
import { games } from './en/games';
import { longWeekends } from './en/longWeekends';
import { place } from './en/place';
import { quickAdd } from './en/quickAdd';
import { search } from './en/search';
import { settings } from './en/settings';
import { sky } from './en/sky';
import { spans } from './en/spans';
import { stamps } from './en/stamps';
import { termTips } from './en/termTips';
import { timetables } from './en/timetables';
import { today } from './en/today';
import { tools } from './en/tools';
import { trouble } from './en/trouble';
import { widgets } from './en/widgets';

/** All of the app's wording. */
export const en = {
  agenda,
  album,
  alerts,
  backup,
  calendar,
  calm,
  cards,
  character,
  common,
  dates,
  editors,
  games,
  longWeekends,
  place,
  quickAdd,
  search,
  settings,
  sky,
  spans,
  stamps,
  termTips,
  timetables,
  today,
  tools,
  trouble,
  widgets,
};
