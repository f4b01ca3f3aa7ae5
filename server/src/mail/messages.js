const ROLE_NAMES = { organizer: 'an organizer', promoter: 'a promoter', seller: 'a seller' };

const message = (subject, ...paragraphs) => ({ subject, text: `${paragraphs.join('\n\n')}\n` });

export const invitationMail = ({ organizationName, role, link }) =>
  message(
    `Join ${organizationName} on Event Sales`,
    `You are invited to join ${organizationName} as ${ROLE_NAMES[role]}. Open this link to accept:`,
    link,
    'It works once, for 7 days. If you were not expecting it, you can ignore this mail.',
  );

export const resetPasswordMail = (link) =>
  message(
    'Reset your Event Sales password',
    'Open this link to choose a new password:',
    link,
    'It works once, for an hour. If you did not ask for it, ignore this mail: nothing has changed.',
  );

export const confirmEmailMail = (link) =>
  message(
    'Confirm your new email for Event Sales',
    'Open this link to sign in with this address from now on:',
    link,
    'It works once, for an hour. If you did not ask for it, ignore this mail.',
  );

export const passwordChangedMail = (appUrl) =>
  message(
    'Your Event Sales password has changed',
    'The password of your account has changed, and its other devices were signed out.',
    'If you did not change it, take the account back by choosing a new password here:',
    `${appUrl}/app/forgot-password`,
  );

export const emailChangedMail = (newAddress) =>
  message(
    'Your Event Sales email has changed',
    `Your account now signs in with ${newAddress}, and no longer with this address.`,
    'If you did not change it, show this mail to whoever runs your Event Sales server. They can give you a link that takes the account back.',
  );

export const ticketsMail = ({ eventName, details, codes }) =>
  message(
    `Your tickets for ${eventName}`,
    [eventName, ...details].join('\n'),
    'Each code admits one person, once. At the door, show its attached picture or read it out:',
    codes.join('\n'),
  );
