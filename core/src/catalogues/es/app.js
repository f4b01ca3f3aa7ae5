import core from './core.js';
import alerts from './app/alerts.js';
import auth from './app/auth.js';
import billing from './app/billing.js';
import common from './app/common.js';
import components from './app/components.js';
import dashboard from './app/dashboard.js';
import door from './app/door.js';
import editor from './app/editor.js';
import events from './app/events.js';
import imports from './app/imports.js';
import install from './app/install.js';
import prices from './app/prices.js';
import profile from './app/profile.js';
import report from './app/report.js';
import seller from './app/seller.js';
import settlement from './app/settlement.js';
import shop from './app/shop.js';
import statistics from './app/statistics.js';
import team from './app/team.js';
import tickets from './app/tickets.js';
import widget from './app/widget.js';
import work from './app/work.js';

export default {
  ...core,
  ...alerts,
  ...auth,
  ...billing,
  ...common,
  ...components,
  ...dashboard,
  ...door,
  ...editor,
  ...events,
  ...imports,
  ...install,
  ...prices,
  ...profile,
  ...report,
  ...seller,
  ...settlement,
  ...shop,
  ...statistics,
  ...team,
  ...tickets,
  ...widget,
  ...work,
};
