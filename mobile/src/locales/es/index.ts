import { assign } from './assign';
import { auth } from './auth';
import { building } from './building';
import { common } from './common';
import { errors } from './errors';
import { history } from './history';
import { hostel } from './hostel';
import { inbox } from './inbox';
import { liveBoard } from './liveBoard';
import { maintenance } from './maintenance';
import { myRooms } from './myRooms';
import { notes } from './notes';
import { reports } from './reports';
import { requests } from './requests';
import { roomDetail } from './roomDetail';
import { settings } from './settings';
import { sync } from './sync';
import { team } from './team';
import { today } from './today';
import { upgrade } from './upgrade';

export const es = {
  assign,
  auth,
  building,
  common,
  errors,
  history,
  hostel,
  inbox,
  liveBoard,
  maintenance,
  myRooms,
  notes,
  reports,
  requests,
  roomDetail,
  settings,
  sync,
  team,
  today,
  upgrade,
};
