export const SAMPLE_ORGANISATION = { id: 'northside', name: 'Northside Plant' };
export const PASSWORD = 'overshoulder';

export const LOGINS = {
  worker: {
    email: 'worker@northside.test',
    displayName: 'Farah Wilson',
    role: 'worker',
  },
  expert: {
    email: 'expert@northside.test',
    displayName: 'Rafael Eze',
    role: 'expert',
  },
  admin: {
    email: 'admin@northside.test',
    displayName: 'Anna Dahl',
    role: 'admin',
  },
} as const;
