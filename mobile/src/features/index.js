import { withSync } from '../sync';
import { withLanguage } from '../utils/language';
import alerts from './alerts';
import auth from './auth';
import billing from './billing';
import dashboard from './dashboard';
import door from './door';
import editor from './editor';
import events from './events';
import imports from './imports';
import install from './install';
import prices from './prices';
import profile from './profile';
import report from './report';
import settlement from './settlement';
import shop from './shop';
import statistics from './statistics';
import team from './team';
import tickets from './tickets';
import widget from './widget';
import work from './work';

/** What each feature adds to the app. docs/app.md describes the shape. */
export const features = withSync([
  auth,
  events,
  dashboard,
  alerts,
  widget,
  editor,
  prices,
  imports,
  tickets,
  door,
  team,
  settlement,
  statistics,
  report,
  shop,
  billing,
  profile,
  work,
  install,
]);

export const screens = features
  .flatMap((feature) => feature.screens ?? [])
  .map((screen) => ({ ...screen, component: withLanguage(screen.component) }));

export const signedInComponents = features
  .flatMap((feature) => feature.whileSignedIn ?? [])
  .map(withLanguage);
