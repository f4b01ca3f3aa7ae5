import { t } from '#core/language';
import { inLocale } from '../language/locales.js';

/** Each mail below takes what it tells, and then the locale to tell it in. */
const mail = (write) => (facts, locale) => inLocale(locale, () => write(facts));

const message = (subject, ...paragraphs) => ({ subject, text: `${paragraphs.join('\n\n')}\n` });

export const invitationMail = mail(({ organizationName: organization, role, link }) =>
  message(
    t('Join {organization} on Event Sales', { organization }),
    t(
      'You are invited to join {organization} as {role, select, organizer {an organizer} promoter {a promoter} other {a seller}}. Open this link to accept:',
      { organization, role },
    ),
    link,
    t('It works once, for 7 days. If you were not expecting it, you can ignore this mail.'),
  ),
);

export const resetPasswordMail = mail((link) =>
  message(
    t('Reset your Event Sales password'),
    t('Open this link to choose a new password:'),
    link,
    t(
      'It works once, for an hour. If you did not ask for it, ignore this mail: nothing has changed.',
    ),
  ),
);

export const confirmEmailMail = mail((link) =>
  message(
    t('Confirm your new email for Event Sales'),
    t('Open this link to sign in with this address from now on:'),
    link,
    t('It works once, for an hour. If you did not ask for it, ignore this mail.'),
  ),
);

export const passwordChangedMail = mail((appUrl) =>
  message(
    t('Your Event Sales password has changed'),
    t('The password of your account has changed, and its other devices were signed out.'),
    t('If you did not change it, take the account back by choosing a new password here:'),
    `${appUrl}/app/forgot-password`,
  ),
);

export const emailChangedMail = mail((address) =>
  message(
    t('Your Event Sales email has changed'),
    t('Your account now signs in with {address}, and no longer with this address.', { address }),
    t(
      'If you did not change it, show this mail to whoever runs your Event Sales server. They can give you a link that takes the account back.',
    ),
  ),
);

export const ticketsMail = mail(({ eventName, details, codes }) =>
  message(
    t('Your tickets for {event}', { event: eventName }),
    [eventName, ...details].join('\n'),
    t('Each code admits one person, once. At the door, show its attached picture or read it out:'),
    codes.join('\n'),
  ),
);
