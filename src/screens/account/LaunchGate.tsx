import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccess } from '../../data/access';
import { useRegistration } from '../../data/account';
import { usePendingDeletion } from '../../data/deletion';
import { useSession } from '../../data/session';
import { PaywallNavigator } from '../../navigation/PaywallNavigator';
import { OnboardingGate } from '../business/OnboardingGate';
import { DeletingScreen } from './DeletingScreen';
import { PlanUnknownScreen } from './PlanUnknownScreen';
import { SignInScreen } from './SignInScreen';
import { Splash } from './Splash';

/** Whatever it wraps is the right first screen, so the native splash can go. */
function Decided({ children }: { children: ReactNode }) {
  useEffect(() => hideNativeSplash(), []);
  return children;
}

function PlanGate({ children }: { children: ReactNode }) {
  useRegistration();
  const access = useAccess();
  const [hasSeenPaywall, setHasSeenPaywall] = useState(false);
  if (access === 'refused' && !hasSeenPaywall) setHasSeenPaywall(true);

  if (access === 'unknown') return <Splash />;
  return (
    <Decided>
      {access === 'granted' && (hasSeenPaywall ? <OnboardingGate>{children}</OnboardingGate> : children)}
      {access === 'refused' && <PaywallNavigator />}
      {access === 'unreachable' && <PlanUnknownScreen />}
    </Decided>
  );
}

/** Shows the app only to a signed-in user with a plan. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const session = useSession();
  const deletion = usePendingDeletion();
  if (session.status === 'unknown' || deletion === undefined) return <Splash />;
  if (session.status === 'signedIn' && !deletion) return <PlanGate key={session.uid}>{children}</PlanGate>;
  return <Decided>{deletion ? <DeletingScreen deletion={deletion} /> : <SignInScreen />}</Decided>;
}
