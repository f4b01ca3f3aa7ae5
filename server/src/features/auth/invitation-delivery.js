import { boolean, described, nullable, object, string, uuid } from '../../http/schemas.js';
import { localeOf } from '../../language/locales.js';
import { briefly } from '../../mail/mailer.js';
import { invitationMail } from '../../mail/messages.js';

export const sentInvitation = object({
  id: uuid,
  invitationToken: described(string, 'Shown only this once'),
  invitationLink: string,
  mailed: described(
    nullable(boolean),
    'False if the server has no mail or its mail server refused, and null while that is still trying',
  ),
});

async function mail(request, invitation) {
  const { mailer, database } = request.server;
  const mailed = await mailer.send(invitation.email, invitationMail(invitation, localeOf(request)));
  // If this note is lost, a repeat only mails once more.
  const note = () => database.query('select private.note_invitation_mailed($1)', [invitation.id]);
  if (mailed) await note().catch(() => {});
  return mailed;
}

/**
 * Mails a stored invitation where the server can, and resolves to a `sentInvitation`. `inTurn(send)`
 * lets a caller with many to send hold some back.
 */
export async function deliverInvitation(request, invitation, inTurn = (send) => send()) {
  const { id, token, link, mailedLately } = invitation;
  const mailed = mailedLately || (await briefly(inTurn(() => mail(request, invitation))));
  return { id, invitationToken: token, invitationLink: link, mailed };
}
