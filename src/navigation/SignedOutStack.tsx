import { getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import MailedLinkScreen from '../screens/Account/MailedLink/MailedLinkScreen';
import RequestLinkScreen from '../screens/Account/RequestLink/RequestLinkScreen';
import SignInScreen from '../screens/Account/SignIn/SignInScreen';
import GuestNameScreen from '../screens/Guest/GuestName/GuestNameScreen';
import { openAfterSignIn } from '../services/destination';
import type { SignedOutParams } from '../types/navigation';
import {
  STACK_DEFAULTS,
  StackContainer,
  type StackLinks,
} from './StackContainer';

const Stack = createNativeStackNavigator<SignedOutParams>();

const LINKS: StackLinks<SignedOutParams> = {
  config: {
    initialRouteName: 'SignIn',
    screens: {
      SignIn: '',
      MagicLink: 'sign-in-link',
      ForgotPassword: 'forgot-password',
      MailedLink: 'account/:token',
      Invite: 'join/:token',
    },
  },
  // Any other link may be a member's, and opens after sign-in.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (!state) {
      openAfterSignIn(path);
    }
    return state;
  },
};

export function SignedOutStack() {
  return (
    <StackContainer links={LINKS}>
      <Stack.Navigator {...STACK_DEFAULTS}>
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: 'Sign in' }}
        />
        <Stack.Screen
          name="MagicLink"
          component={RequestLinkScreen}
          options={{ title: 'Sign in with a link' }}
        />
        <Stack.Screen
          name="ForgotPassword"
          component={RequestLinkScreen}
          options={{ title: 'Forgot password' }}
        />
        <Stack.Screen name="MailedLink" component={MailedLinkScreen} />
        <Stack.Screen
          name="Invite"
          component={GuestNameScreen}
          options={{ title: 'Join a call' }}
        />
      </Stack.Navigator>
    </StackContainer>
  );
}
