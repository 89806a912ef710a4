export const session = {
  signIn: {
    title: 'Welcome to Kladde',
    subtitle: 'Your class register: encrypted, and ready without a network.',
    email: 'E-mail address',
    emailHint:
      'We send you a link. There is no password, and your first sign-in creates your account.',
    sendLink: 'Send sign-in link',
    offline: 'Connect once to sign in.',
    or: 'or',
    switchLanguage: 'Deutsch',
  },
  linkSent: {
    title: 'Check your inbox',
    message: 'We sent a sign-in link to {{email}}. Open it on this device.',
    resend: 'Send again or change address',
  },
  link: {
    signingIn: 'Signing you in',
    confirmTitle: 'Confirm your e-mail address',
    confirmSubtitle:
      'This link was requested on another device or browser. Enter the address it was sent to.',
    confirm: 'Sign in',
  },
  keyCheck: {
    title: 'Opening your account',
    failedTitle: 'Kladde cannot reach the server',
  },
  storageFailed: {
    title: 'Kladde cannot use this device’s storage',
    subtitle:
      'Check that the device has free space, that it lets Kladde store data, and that Kladde is up to date.',
    manyTeachers:
      'If several new teachers have signed in since this page was opened, it has no room for another. Reload the page to make room. Nothing is lost.',
  },
  draftsKept: 'What you were entering was kept. You will find it in the same form.',
  step: 'Step {{step}} of {{stepCount}}',
  signedInAs: 'Signed in as {{name}}',
  schoolAccount: 'School account',
  switchAccount: 'Use another account',
  pin: {
    title: 'Choose a PIN',
    subtitle:
      'It unlocks Kladde on this device, also without a network. It never leaves the device.',
    label: 'PIN',
    current: 'Current PIN',
    new: 'New PIN',
    repeat: 'Repeat PIN',
    show: 'Show what is typed',
    hide: 'Hide what is typed',
    numericHint: 'At least {{count}} digits.',
    textHint: 'At least {{count}} characters. Letters are allowed: a few words work well.',
    tooShort: 'This PIN is too short. {{rule}}',
    notNumeric: 'Use digits only.',
    predictable: 'This PIN is too easy to guess. Choose another.',
    mismatch: 'The two PINs are not the same.',
    required: 'Enter your PIN.',
    wait: 'Too many wrong PINs. Try again in {{time}}.',
  },
  newCode: {
    title: 'Your recovery code',
    subtitle: 'You need it to add another device and to reset a forgotten PIN.',
    warningTitle: 'It is shown only now',
    warning:
      'If you lose this code and all your devices, your data is lost. Nobody can restore it, not even your school or Kladde.',
    save: 'Save code',
    print: 'Print',
    exportFailed: 'That did not work. Please write the code down.',
    fileName: 'Kladde recovery code.txt',
    document:
      'Kladde recovery code\n\n{{code}}\n\nAccount: {{account}}\nCreated: {{date}}\n\nThis code adds another device and resets a forgotten PIN.\nKeep it safe and away from your devices. Show it to nobody.\n',
    stored: 'I have stored the code',
    confirmTitle: 'Check your recovery code',
    confirmSubtitle: 'Type the end of the code from your copy.',
    confirmLabel: 'Last 8 characters',
    confirmMismatch: 'That is not the end of the code. Check your copy.',
    showAgain: 'Show the code again',
    finishSetUp: 'Finish set-up',
  },
  recovery: {
    enrolTitle: 'Add this device',
    enrolSubtitle: 'Enter the recovery code that you stored when you set up Kladde.',
    resetTitle: 'Reset your PIN',
    resetSubtitle:
      'Enter your recovery code. Everything on this device is kept, also what has not been synced.',
    label: 'Recovery code',
    length: 'A recovery code has 28 characters, in 7 groups of 4.',
    checksum: 'There is a typing error in this code. Check each character.',
    lostCode:
      'Lost the code? On a device where Kladde is unlocked, open Settings and choose “New recovery code”.',
    conflictTitle: 'Another device was set up first',
    conflict:
      'Enter the recovery code from that device. Discard the code that was just shown here.',
    finish: 'Open Kladde',
  },
  unlock: {
    title: 'Kladde is locked',
    submit: 'Unlock',
    forgotPin: 'Forgot your PIN?',
    switchTitle: 'Use another account?',
    switchMessage:
      '{{name}} is signed out. Their data and unsynced changes stay on this device, encrypted, until they sign in again. Signing in needs a connection.',
    switchConfirm: 'Sign out',
  },
  biometrics: {
    label: 'Unlock with fingerprint or face',
    prompt: 'Unlock Kladde',
  },
  authErrors: {
    offline: 'No connection. Connect once to sign in.',
    invalidEmail: 'Enter an e-mail address such as name@school.org.',
    invalidLink: 'This sign-in link has expired or was already used. Request a new one.',
    emailMismatch: 'This link was sent to a different address.',
    tooManyRequests: 'Too many attempts. Wait a few minutes and try again.',
    disabled: 'This account has been disabled. The data on this device is kept.',
    unknown: 'Signing in did not work. Try again. The data on this device is kept.',
  },
  keyErrors: {
    wrongPin: 'Wrong PIN.',
    throttled: 'Too many wrong PINs. Wait a moment.',
    wrongRecoveryCode: 'This is not the current recovery code of this account.',
    unverifiedRecoveryCode:
      'This device does not know this code. If you created it recently on another device, go online and sign in again.',
    keyConflict: 'The server holds a different key for this account.',
    serverUnavailable: 'Kladde cannot reach the server. Check your connection and try again.',
    biometricsFailed: 'Your fingerprint or face was not confirmed.',
    biometricsInvalidated:
      'The fingerprints or faces on this device have changed. Unlock with your PIN, then turn this on again in Settings.',
  },
  unexpectedError: 'That did not work. Nothing was lost. Try again.',
} as const;
