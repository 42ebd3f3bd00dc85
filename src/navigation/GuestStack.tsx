import { createNativeStackNavigator } from '@react-navigation/native-stack';
import MailedLinkScreen from '../screens/Account/MailedLink/MailedLinkScreen';
import GuestNameScreen from '../screens/Guest/GuestName/GuestNameScreen';
import GuestRoomScreen from '../screens/Guest/GuestRoom/GuestRoomScreen';
import type { Guest } from '../types/account';
import type { GuestParams } from '../types/navigation';
import {
  STACK_DEFAULTS,
  StackContainer,
  type StackLinks,
} from './StackContainer';

const Stack = createNativeStackNavigator<GuestParams>();

const LINKS: StackLinks<GuestParams> = {
  config: {
    initialRouteName: 'GuestRoom',
    screens: {
      GuestRoom: '',
      MailedLink: 'account/:token',
      Invite: 'join/:token',
    },
  },
};

export function GuestStack({ guest }: { guest: Guest }) {
  return (
    <StackContainer links={LINKS}>
      <Stack.Navigator {...STACK_DEFAULTS}>
        <Stack.Screen name="GuestRoom" options={{ title: 'Call' }}>
          {() => <GuestRoomScreen guest={guest} />}
        </Stack.Screen>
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
