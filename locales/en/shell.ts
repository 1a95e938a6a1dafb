export const shell = {
  tabs: { learn: 'Learn', calculators: 'Calculators', consult: 'Consult', count: 'Count', me: 'Me' },
  tabWithUnread: '{{label}}, {{count}} unread',
  calculators: { label: 'Calculator', syrup: 'Syrup', rent: 'Rent' },
  totals: { lectures: 'Lectures done', scenarios: 'Scenarios', consultations: 'Consultations' },
  notFound: {
    title: 'This page does not exist',
    message: 'The link may be old or mistyped.',
    home: 'Go to the calculators',
  },
  crash: {
    title: 'Something went wrong',
    message: 'What you saved is safe. Try again, and restart the app if this comes back.',
  },
  settings: {
    title: 'This build is missing a setting',
    message: 'Set the following in .env, then build the app again.',
  },
};
