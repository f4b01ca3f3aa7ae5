export default {
  'Join {organization} on Event Sales': 'Únete a {organization} en Event Sales',
  'You are invited to join {organization} as {role, select, organizer {an organizer} promoter {a promoter} other {a seller}}. Open this link to accept:':
    'Te invitaron a unirte a {organization} como {role, select, organizer {organizador} promoter {promotor} other {relaciones públicas}}. Abre este enlace para aceptar:',
  'It works once, for 7 days. If you were not expecting it, you can ignore this mail.':
    'Sirve una sola vez, durante 7 días. Si no lo esperabas, puedes ignorar este correo.',
  'Reset your Event Sales password': 'Restablece tu contraseña de Event Sales',
  'Open this link to choose a new password:': 'Abre este enlace para elegir una contraseña nueva:',
  'It works once, for an hour. If you did not ask for it, ignore this mail: nothing has changed.':
    'Sirve una sola vez, durante una hora. Si no lo pediste, ignora este correo: no cambió nada.',
  'Confirm your new email for Event Sales': 'Confirma tu nuevo correo de Event Sales',
  'Open this link to sign in with this address from now on:':
    'Abre este enlace para iniciar sesión con esta dirección a partir de ahora:',
  'It works once, for an hour. If you did not ask for it, ignore this mail.':
    'Sirve una sola vez, durante una hora. Si no lo pediste, ignora este correo.',
  'Your Event Sales password has changed': 'Tu contraseña de Event Sales cambió',
  'The password of your account has changed, and its other devices were signed out.':
    'La contraseña de tu cuenta cambió y se cerró la sesión en los demás dispositivos.',
  'If you did not change it, take the account back by choosing a new password here:':
    'Si no la cambiaste tú, recupera la cuenta eligiendo aquí una contraseña nueva:',
  'Your Event Sales email has changed': 'Tu correo de Event Sales cambió',
  'Your account now signs in with {address}, and no longer with this address.':
    'Tu cuenta ahora inicia sesión con {address}, y ya no con esta dirección.',
  'If you did not change it, show this mail to whoever runs your Event Sales server. They can give you a link that takes the account back.':
    'Si no lo cambiaste tú, muestra este correo a quien administra tu servidor de Event Sales. Puede darte un enlace para recuperar la cuenta.',
  'Your tickets for {event}': 'Tus entradas para {event}',
  'Each code admits one person, once. At the door, show its attached picture or read it out:':
    'Cada código da acceso a una persona, una sola vez. En la puerta, muestra su imagen adjunta o léelo en voz alta:',
};
