export default {
  'You are on this team already. This invitation can add events, and changes no role or quota that you have.':
    'Ya estás en este equipo. Esta invitación puede añadir eventos, y no cambia tu rol ni tus cupos.',
  'Your account has been deleted.': 'Tu cuenta se eliminó.',
  Invitation: 'Invitación',
  'Paste the whole link, from https:// to its end':
    'Pega el enlace entero, desde https:// hasta el final',
  'Enter an address like sales.example.com': 'Escribe una dirección como ventas.example.com',
  'The address must use https, so that your password travels encrypted':
    'La dirección debe usar https, para que tu contraseña viaje cifrada',
  'Your earlier try went through. Sign in with the details that you typed then.':
    'Tu intento anterior sí se completó. Inicia sesión con los datos que escribiste entonces.',
  'This link does not work': 'Este enlace no funciona',
  'Go to the app': 'Ir a la app',
  'Go to Sign in': 'Ir a Iniciar sesión',
  'A link works once. If you have used this one already, you need no other.':
    'Un enlace sirve una sola vez. Si ya usaste este, no necesitas otro.',
  'You get a file with everything that is stored about {email}.':
    'Recibirás un archivo con todo lo que hay guardado sobre {email}.',
  "This removes {email} for good. Your sales stay in each organization's books, without your name.":
    'Se eliminará {email} para siempre. Tus ventas quedan en las cuentas de cada organización, sin tu nombre.',
  'Ask an organizer to invite or reactivate you. You can still export or delete your data.':
    'Pide a un organizador que te invite o te reactive. Aún puedes exportar o eliminar tus datos.',
  'Export my data': 'Exportar mis datos',
  Export: 'Exportar',
  'Delete my account': 'Eliminar mi cuenta',
  Delete: 'Eliminar',
  'Invites {email}': 'Invita a {email}',
  'It belongs to {host}. Open it there.': 'Pertenece a {host}. Ábrelo allí.',
  'Connect to {host}?': '¿Conectar con {host}?',
  'Open in the phone app': 'Abrir en la app',
  'Part of it is missing. Copy the whole link and try again.':
    'Le falta una parte. Copia el enlace entero e inténtalo de nuevo.',
  'This link uses that server, which will receive the password you enter. Continue only if you know it.':
    'Este enlace usa ese servidor, que recibirá la contraseña que escribas. Continúa solo si lo conoces.',
  Connect: 'Conectar',
  'Your password': 'Tu contraseña',
  Continue: 'Continuar',
  'If {email} has an account, it is being sent a link to choose a new password. If nothing arrives in a few minutes, ask again, or ask whoever runs this server.':
    'Si {email} tiene una cuenta, recibirá un enlace para elegir una contraseña nueva. Si no llega en unos minutos, pídelo de nuevo o habla con quien administra este servidor.',
  'Check your mail': 'Revisa tu correo',
  'Ask again': 'Pedirlo de nuevo',
  'Enter your email, and we will send a link to choose a new password.':
    'Escribe tu correo y te enviaremos un enlace para elegir una contraseña nueva.',
  'Your email': 'Tu correo',
  'Send the link': 'Enviar el enlace',
  'Ask for a reset link': 'Pide un enlace de recuperación',
  'This server does not send mail. Ask the operator, who runs it, for a link that resets your password.':
    'Este servidor no envía correos. Pide a quien lo administra un enlace para restablecer tu contraseña.',
  'Tickets and revenue, as they happen.': 'Entradas e ingresos, al momento.',
  'From now on, sign in with {email}.': 'A partir de ahora, inicia sesión con {email}.',
  'From then on, you sign in with {email}.': 'Desde ese momento iniciarás sesión con {email}.',
  'Email confirmed': 'Correo confirmado',
  Done: 'Listo',
  'Switch to this address?': '¿Cambiar a este correo?',
  Confirm: 'Confirmar',
  'Confirm your email': 'Confirma tu correo',
  "Enter the organization's name": 'Escribe el nombre de la organización',
  'Enter a three-letter code, such as EUR': 'Escribe un código de tres letras, como EUR',
  'Choose a time zone': 'Elige una zona horaria',
  'Enter your name': 'Escribe tu nombre',
  'Your organization': 'Tu organización',
  'Organization name': 'Nombre de la organización',
  'Such as EUR, USD or GBP. It cannot be changed later.':
    'Como EUR, USD o MXN. No se puede cambiar después.',
  'Your account': 'Tu cuenta',
  'Your name': 'Tu nombre',
  Email: 'Correo',
  Password: 'Contraseña',
  'Create the organization': 'Crear la organización',
  'Set up Event Sales': 'Configurar Event Sales',
  'Reset your password': 'Recuperar acceso',
  'You have joined {name}': 'Te uniste a {name}',
  'Joining signs {email} out here.': 'Al unirte, se cierra aquí la sesión de {email}.',
  'This email has an account already': 'Este correo ya tiene una cuenta',
  'Forgot your password?': '¿Olvidaste tu contraseña?',
  'Once you have a new password, open this invitation again.':
    'Cuando tengas una contraseña nueva, vuelve a abrir esta invitación.',
  'Invitation accepted. Your role stays the same': 'Invitación aceptada. Tu rol no cambia',
  'This invitation is no longer valid. Ask for a new one.':
    'Esta invitación ya no es válida. Pide una nueva.',
  "Your account's email": 'Correo de tu cuenta',
  'Choose a password': 'Elige una contraseña',
  Join: 'Unirme',
  'Create a new account instead': 'Crear una cuenta nueva',
  'I have an account with another email': 'Tengo cuenta con otro correo',
  'The password of {email} has been changed': 'Se cambió la contraseña de {email}',
  'Saving a new password signs {email} out on every device.':
    'Al guardar una contraseña nueva, se cierra la sesión de {email} en todos los dispositivos.',
  'Password changed. Sign in with it.': 'Contraseña cambiada. Inicia sesión con ella.',
  'New password': 'Contraseña nueva',
  'Save the password': 'Guardar la contraseña',
  'Choose a new password': 'Elige otra contraseña',
  'Server address': 'Dirección del servidor',
  'sales.example.com': 'ventas.example.com',
  'Sign in': 'Iniciar sesión',
  'I have a link': 'Tengo un enlace',
  'Use a link': 'Usar un enlace',
  "An invitation, a password reset or a new server's set-up link":
    'De invitación, de recuperación o para configurar un servidor nuevo',
};
