import { useEffect } from 'react';
import { ScreenFailure } from '../components/CrashGuard/CrashGuard';
import { LoadingPage } from '../components/Page/LoadingPage';
import { MemberContext, useAccount } from '../hooks/useAccount';
import { useLoaded } from '../hooks/useLoaded';
import { useStartUp } from '../hooks/useStartUp';
import { GuestStack } from './GuestStack';
import { SignedOutStack } from './SignedOutStack';
import { forgetLaunch } from './StackContainer';

// Guests never download the members' screens.
const loadMemberStack = () => import('./MemberStack');

/** `lazy` would hold them back for 300 ms, and never try a failed download again. */
function MemberScreens() {
  const { value, error, retry } = useLoaded(loadMemberStack);
  if (error) {
    return <ScreenFailure retry={retry} />;
  }
  return value ? <value.MemberStack /> : <LoadingPage />;
}

/** One stack for each signed-in state, so that a screen that is not yours does not exist. */
export function RootNavigator() {
  useStartUp();
  useEffect(() => forgetLaunch, []);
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
          <MemberScreens />
        </MemberContext>
      );
  }
}
