import { boolean, described, object, string, uuid } from '../../http/schemas.js';
import { invitationMail } from '../../mail/messages.js';

export const sentInvitation = object({
  id: uuid,
  invitationToken: described(string, 'Shown only this once'),
  invitationLink: string,
  mailed: described(boolean, 'False if the server has no mail, or its mail server refused'),
});

/** Mails a stored invitation where the server can, and resolves to a `sentInvitation`. */
export async function deliverInvitation({ mailer }, invitation) {
  const { id, email, token, link } = invitation;
  const mailed = await mailer.send(email, invitationMail(invitation));
  return { id, invitationToken: token, invitationLink: link, mailed };
}
