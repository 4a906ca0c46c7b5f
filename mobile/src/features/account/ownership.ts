import { z } from 'zod';

/** `userId` is null once the account is deleted; `email` then identifies its next sign-up. */
const ownerSchema = z.object({ userId: z.string().nullable(), email: z.string().nullable() });

/** What the phone remembers about accounts. The session token is in secure storage instead. */
export const accountSchema = z.object({
  ownerByNamespace: z.record(z.string(), ownerSchema),
  signInState: z.enum(['signedOut', 'signedIn', 'expired']),
  /** True from a 401 until the sign-in screen has been shown. */
  isExpiryUnseen: z.boolean(),
});

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string().nullable(),
});

export type Owner = z.infer<typeof ownerSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;

/**
 * Returns the namespace whose records `session` may sync, or null if it needs a new one.
 * Unless it is `openNamespace`, the user is asked first.
 */
export function chooseNamespace(
  { ownerByNamespace }: Account,
  openNamespace: string,
  { userId, email }: Session,
): string | null {
  const findNamespace = (isMatch: (owner: Owner) => boolean) =>
    Object.entries(ownerByNamespace).find(([, owner]) => isMatch(owner))?.[0];
  return (
    findNamespace((owner) => owner.userId === userId) ??
    // A proven address has one account at a time, so a new userId means that the former account was deleted.
    findNamespace((owner) => email !== null && owner.email === email) ??
    (ownerByNamespace[openNamespace]?.userId ? null : openNamespace)
  );
}
