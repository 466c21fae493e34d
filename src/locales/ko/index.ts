import { mergeErrorTexts } from '../translation';
import { alerts } from './alerts';
import { allowance } from './allowance';
import { campMap } from './campMap';
import { child } from './child';
import { comments } from './comments';
import { common } from './common';
import { documents } from './documents';
import { gallery } from './gallery';
import { home } from './home';
import { homeSchool } from './homeSchool';
import { lessons } from './lessons';
import { media } from './media';
import { notices } from './notices';
import { office } from './office';
import { preferences } from './preferences';
import { privacy } from './privacy';
import { profile } from './profile';
import { questions } from './questions';
import { receipts } from './receipts';
import { recordExport } from './recordExport';
import { roster } from './roster';
import { signIn } from './signIn';
import { today } from './today';
import { updates } from './updates';

const features = {
  common,
  signIn,
  home,
  updates,
  comments,
  media,
  alerts,
  profile,
  questions,
  today,
  child,
  notices,
  receipts,
  preferences,
  allowance,
  documents,
  campMap,
  gallery,
  recordExport,
  homeSchool,
  lessons,
  office,
  roster,
  privacy,
};

export const koreanTexts = { ...features, errors: mergeErrorTexts(features) };
