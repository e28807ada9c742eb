export const TEST_PASSWORD = 'such-und-hilf';

export const TEST_LOGINS = {
  handler: {
    email: 'handler@bringsel.test',
    displayName: 'Anna Weber',
    about: 'team member with two dogs and months of training',
  },
  trainer: { email: 'trainer@bringsel.test', displayName: 'Jonas Keller', about: 'trainer' },
  commander: { email: 'commander@bringsel.test', displayName: 'Mira Novak', about: 'incident commander' },
  admin: { email: 'admin@bringsel.test', displayName: 'Lena Brandt', about: 'founder, with every role' },
  solo: { email: 'solo@bringsel.test', displayName: 'Sam Fischer', about: 'no team, no data, free tier' },
} as const;
