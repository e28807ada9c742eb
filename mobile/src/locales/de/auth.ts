import type * as English from '../en/auth';

export const auth: typeof English.auth = {
  auth: {
    backToSignIn: 'Zurück zur Anmeldung',
    code: 'Code',
    codeHint: 'Wir mailen dir einen sechsstelligen Code. Du brauchst kein Passwort.',
    codeResent: 'Ein neuer Code ist unterwegs.',
    codeSent: 'Gib den Code ein, den wir an {{email}} geschickt haben.',
    confirm: 'Bestätigen',
    confirmTitle: 'Bestätige deine Adresse',
    confirmed: 'Deine Adresse ist bestätigt.',
    connect: 'Verbinden',
    email: 'E-Mail-Adresse',
    forgot: 'Passwort vergessen',
    forgotHint: 'Wir mailen dir einen Code, mit dem du ein neues Passwort festlegst.',
    keepAccount: 'Dieses Konto behalten',
    later: 'Später anmelden',
    name: 'Dein Name',
    newPassword: 'Neues Passwort',
    otherAddress: 'Adresse ändern',
    password: 'Passwort',
    resend: 'Erneut senden',
    sendCode: 'Code senden',
    server: 'Server deiner Staffel',
    serverAddress: 'Serveradresse',
    serverHint: 'Die Adresse, unter der deine Staffel Bringsel im Browser öffnet.',
    signIn: 'Anmelden',
    signOut: 'Abmelden',
    signOutSynced:
      'Alles ist abgeglichen. Deine Daten und geladenen Karten werden von diesem Gerät entfernt.',
    signOutTitle: 'Abmelden?',
    signOutUnsent:
      'Ein Teil deiner Arbeit ist noch nicht auf dem Server. Er bleibt für andere unsichtbar auf diesem Gerät und wird abgeglichen, wenn du dich hier wieder anmeldest.',
    signUp: 'Konto erstellen',
    startFresh: 'Mit neuem Konto beginnen',
    tagline: 'Training, Tracks und Einsätze für Rettungshundeteams.',
    unconfirmedAccount:
      'Mit dieser Adresse wurde ein Konto angelegt, aber nie bestätigt. Ist es deins, gib sein Passwort ein, um es zu behalten. Sonst beginne neu.',
    useCode: 'Einmalcode verwenden',
  },
  errors: {
    email_taken:
      'Zu dieser Adresse gibt es schon ein Konto. Melde dich mit dem Passwort oder einem Einmalcode an.',
    mail_unavailable: 'Die E-Mail ließ sich nicht senden. Versuche es in ein paar Minuten erneut.',
    not_a_bringsel_server: 'Unter dieser Adresse antwortet kein Bringsel-Server.',
    not_an_address: 'Gib eine Adresse wie bringsel.example.org ein.',
    password_needed: 'Gib das Passwort ein, um dieses Konto zu behalten.',
    wrong_code: 'Dieser Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    wrong_password: 'Adresse oder Passwort ist falsch.',
  },
};
