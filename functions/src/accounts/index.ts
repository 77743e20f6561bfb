import * as logger from 'firebase-functions/logger';
import { deleteAccount, exportQuotePdf, registerUser } from '../../../core/api/accounts';
import type { User } from '../../../core/records/user';
import { asPdfFile } from '../documents/files';
import { handle } from '../http/handler';
import { printQuote } from '../quotes/print';
import { eraseAccount, finishDeletions } from './deletion';
import { requireUser } from './requireUser';

export const accountHandlers = [
  handle(registerUser, async (preferences, call) => {
    const { uid, email, providerData, metadata } = await requireUser(call);
    const { root } = call.account;
    return root.firestore.runTransaction(async (transaction) => {
      const user: User = {
        ...preferences,
        ...(await transaction.get(root)).data(),
        id: uid,
        providerSubject: providerData[0]?.uid ?? '',
        email: email ?? '',
        createdAt: Date.parse(metadata.creationTime),
      };
      transaction.set(root, user);
      return user;
    });
  }),

  handle(exportQuotePdf, async ({ quoteId }, call) => {
    const acceptance = await call.account.get('acceptances', quoteId);
    const { snapshot } = acceptance ?? (await call.account.require('issuedQuotes', quoteId));
    return asPdfFile(await printQuote(call, snapshot, acceptance));
  }),

  handle(deleteAccount, async ({ appleAuthorizationCode }, { account, services }) => {
    // The code lasts five minutes, so it cannot wait; and Apple's refusal must not keep anyone's data here.
    if (appleAuthorizationCode) {
      await services
        .revokeAppleSignIn(appleAuthorizationCode)
        .catch((error: Error) => logger.error('Sign in with Apple was not revoked', error.message));
    }
    await eraseAccount(services, account.uid);
  }),
];

export const accountJobs = [finishDeletions];
