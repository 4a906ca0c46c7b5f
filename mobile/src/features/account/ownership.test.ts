import { chooseNamespace, type Account } from './ownership';

const ADA = { userId: 'ada', email: 'ada@example.test' };
const BOB = { userId: 'bob', email: 'bob@example.test' };

test.each<[string, Account['ownerByNamespace'], string | null]>([
  ['adopts the open namespace if it has no owner', {}, 'open'],
  ['adopts the open namespace of a deleted account', { open: { ...BOB, userId: null } }, 'open'],
  ['stays in its own namespace', { open: ADA }, 'open'],
  ['gets a new namespace beside another owner', { open: BOB }, null],
  ['does not get a namespace that has its id as a name and another owner', { open: BOB, ada: BOB }, null],
  ['returns to its earlier namespace', { open: BOB, earlier: ADA }, 'earlier'],
  ['prefers its own namespace to an ownerless open one', { earlier: ADA }, 'earlier'],
  [
    'adopts the namespace of a former account with its address',
    { open: { ...ADA, userId: 'former' } },
    'open',
  ],
])('an account %s', (_name, ownerByNamespace, expectedNamespace) => {
  const account: Account = { ownerByNamespace, signInState: 'signedOut', isExpiryUnseen: false };

  expect(chooseNamespace(account, 'open', { ...ADA, token: 'token' })).toBe(expectedNamespace);
});

test('two accounts without an address are different owners', () => {
  const ownerByNamespace = { open: { userId: 'bob', email: null } };
  const account: Account = { ownerByNamespace, signInState: 'signedOut', isExpiryUnseen: false };

  expect(chooseNamespace(account, 'open', { userId: 'ada', email: null, token: 'token' })).toBeNull();
});
