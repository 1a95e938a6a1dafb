export const account = {
  tagline: 'Count, calculate and keep learning.\nMade for the pharmacy counter.',
  signIn: {
    title: 'Sign in',
    email: 'E-mail address',
    badEmail: 'Enter an e-mail address, such as you@example.com.',
    sendCode: 'Send code',
    noPassword: 'No password needed. We e-mail you a one-time code, and make your account if you are new.',
    haveCode: 'I have a code',
    enterCode: 'Enter your code',
    code: 'One-time code',
    sentTo: 'We sent it to {{email}}.',
    change: 'Change',
    resend: 'Resend the code',
    resendIn: 'Resend the code in {{time}}',
    resent: 'A new code is on its way.',
    problems: {
      unreachable: 'Yaksem cannot be reached. Check your connection.',
      tooSoon: 'Too many tries. Wait a minute, then try again.',
      addressRefused: 'We cannot send a code to this address. Check it, or use another.',
      wrongCode: 'This code is wrong or has expired. Check it, or ask for a new one.',
      shortCode: 'Enter all the digits of the code.',
    },
    ended: {
      refused: 'Your session has ended. Sign in again to go on.',
      deleted: 'Your account has been deleted, and its data removed from this device.',
    },
  },
  welcome: { title: 'Welcome', continue: 'Continue', otherAddress: 'Use another address' },
  profile: {
    name: 'Display name',
    nameHint: 'The other person in a consultation sees this name.',
    nameNeeded: 'Enter a name.',
    role: 'Role',
    roleHints: {
      pharmacist: 'Calculate, count, learn and ask an advisor.',
      advisor: 'An admin reviews the request. Until then you use Yaksem as a pharmacist.',
    },
  },
  roles: { pharmacist: 'Pharmacist', advisor: 'Advisor', admin: 'Admin' },
  advisorRequested: 'Advisor role requested',
  notSaved: 'This was not saved. Check your connection and try again.',
  settings: 'Settings',
  account: 'Account',
  editProfile: 'Edit profile',
  language: 'Language',
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    title: 'Sign out?',
    message: 'Your data is removed from this device. What has synced is there again when you sign in.',
    unsent_one: '1 change or draft has not been sent yet, and will be lost.',
    unsent_other: '{{count}} changes or drafts have not been sent yet, and will be lost.',
  },
  deletion: {
    action: 'Request data deletion',
    title: 'Delete your data?',
    confirm: 'Request deletion',
    message:
      'Your profile, scenarios, lecture progress, consultations and messages will be deleted for good within 30 days, by {{due}}. You can use Yaksem until then.',
    requested: 'Deletion requested on {{requested}}. Your data will be deleted by {{due}}.',
  },
  privacy: {
    title: 'What we store',
    profile: {
      title: 'Your profile',
      text: 'Your e-mail address, display name and role, and when you signed in. Others see only your display name, and only in a consultation with you.',
    },
    scenarios: {
      title: 'Rent scenarios',
      text: 'Their names and figures, so that they reach your other devices. An advisor sees a scenario only when you link it to a question.',
    },
    consultations: {
      title: 'Consultations',
      text: 'Your questions and messages. They are read by you and your advisor, and by the admin who assigns advisors.',
    },
    lectures: {
      title: 'Lecture progress',
      text: 'Where you stopped in each lecture, and which ones you finished.',
    },
    never: {
      title: 'Never stored',
      text: 'Syrup calculations, patients’ weights and pill counts. A photo is sent to be counted and is then discarded; the server notes only the times of your latest requests.',
    },
    device: {
      title: 'On this device',
      text: 'A copy of your data and your drafts, so that the app works offline. Signing out removes it.',
    },
    deletion: {
      title: 'Deleting it all',
      text: 'Choose “Request data deletion” under Me. An admin deletes your account and everything in it within 30 days.',
    },
  },
  credits: {
    title: 'Credits',
    photos: {
      title: 'Photos that taught the counter',
      text: '“ikt2313project” by Jørstad, Aarseth and Abrahamsen, and “pushin-pill” by jason136 (thorchh/myPillBox), both on Roboflow under CC BY 4.0. They were resized and cropped for training.',
    },
    type: {
      title: 'Typeface and icons',
      text: 'Pretendard by Kil Hyung-jin, under the SIL Open Font License 1.1. Ionicons by Ionic, under the MIT License.',
    },
    software: {
      title: 'Open-source software',
      text: 'Yaksem is built with React Native, Expo, Supabase and many other open-source libraries. Thank you to their makers.',
    },
  },
};
