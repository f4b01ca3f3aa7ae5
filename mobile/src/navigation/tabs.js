import { t } from '@event-sales/core/language';

import { membershipsAs } from '../api/profileApi';
import { screens } from '../features';

const TABS = [
  { name: 'Events', title: () => t('Events'), icon: 'calendar-star' },
  { name: 'Team', title: () => t('Team'), icon: 'account-group', roles: ['organizer', 'promoter'] },
  { name: 'Billing', title: () => t('Billing'), icon: 'receipt-text', roles: ['organizer'] },
  { name: 'Profile', title: () => t('Profile'), icon: 'account' },
];

/** A tab's first screen is the one that bears its name. */
export const tabs = TABS.filter((tab) => screens.some(({ name }) => name === tab.name)).map(
  (tab) => ({
    ...tab,
    route: `${tab.name}Tab`,
    screens: screens.filter((screen) => screen.tab === tab.name),
  }),
);

export const tabsFor = (profile) =>
  tabs.filter(({ roles }) => !roles || membershipsAs(profile, ...roles).length > 0);

/** Screens outside the tabs: for signed-out people only, or for `anyone`. */
export const outerScreens = screens.filter((screen) => !screen.tab);
