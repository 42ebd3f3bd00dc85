import { lazy, Suspense } from 'react';
import { LoadingPage } from '../components/Page/LoadingPage';
import { MemberContext, useAccount } from '../hooks/useAccount';
import { useStartUp } from '../hooks/useStartUp';
import { GuestStack } from './GuestStack';
import { SignedOutStack } from './SignedOutStack';

// Guests never download the members' screens.
const MemberStack = lazy(() => import('./MemberStack'));

/** One stack for each signed-in state, so that a screen that is not yours does not exist. */
export function RootNavigator() {
  useStartUp();
  const account = useAccount();

  switch (account.status) {
    case 'starting':
      return <LoadingPage />;
    case 'signedOut':
      return <SignedOutStack />;
    case 'guest':
      return <GuestStack key={account.guest.id} guest={account.guest} />;
    case 'member':
      return (
        <MemberContext key={account.member.id} value={account.member}>
          <Suspense fallback={<LoadingPage />}>
            <MemberStack />
          </Suspense>
        </MemberContext>
      );
  }
}
