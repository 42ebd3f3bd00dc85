import { getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useDeletions } from '../hooks/deletion/useDeletions';
import { useOfflineManuals } from '../hooks/manuals/useOfflineManuals';
import { useAppStore } from '../hooks/useStore';
import MailedLinkScreen from '../screens/Account/MailedLink/MailedLinkScreen';
import DashboardScreen from '../screens/Admin/Dashboard/DashboardScreen';
import { IncomingCalls } from '../screens/Call/Incoming/IncomingCalls';
import MemberRoomScreen from '../screens/Call/MemberRoom/MemberRoomScreen';
import OpenInviteScreen from '../screens/Call/OpenInvite/OpenInviteScreen';
import ConversationScreen from '../screens/Chat/Conversation/ConversationScreen';
import EditManualScreen from '../screens/Manuals/EditManual/EditManualScreen';
import ManualScreen from '../screens/Manuals/Manual/ManualScreen';
import AnnotateScreen from '../screens/Media/Annotate/AnnotateScreen';
import ItemScreen from '../screens/Media/Item/ItemScreen';
import SessionScreen from '../screens/Media/Session/SessionScreen';
import FinishScreen from '../screens/Self/Finish/FinishScreen';
import { openAfterSignIn, wantedPath } from '../services/destination';
import { notify } from '../services/notices';
import type { MemberParams } from '../types/navigation';
import { HomeTabs } from './HomeTabs';
import {
  STACK_DEFAULTS,
  StackContainer,
  type StackLinks,
} from './StackContainer';

const Stack = createNativeStackNavigator<MemberParams>();

const LINKS: StackLinks<MemberParams> = {
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Calls: '',
          Chat: 'chat',
          Gallery: 'gallery',
          Manuals: 'manuals',
          Profile: 'profile',
        },
      },
      Admin: 'admin/:section?',
      MailedLink: 'account/:token',
      Invite: 'join/:token',
      Room: 'call/:sessionId',
      Finish: 'call/:sessionId/finished',
      Conversation: 'chat/:conversationId',
      Manual: 'manuals/:id',
      EditManual: 'manuals/:id/edit',
      Item: 'file/:id',
      Annotate: 'file/:id/annotate',
      Session: 'history/:sessionId',
    },
  },
};

/** The profile is where the last person signed out, not somewhere that this one asked for. */
function wantedState() {
  const path = wantedPath();
  return path && path !== '/profile'
    ? getStateFromPath(path, LINKS.config)
    : undefined;
}

/** A mailed link to another call would replace the room, and so end the running one. */
function useLinks() {
  const store = useAppStore();
  return useMemo(
    () => ({
      ...LINKS,
      filter(url: string) {
        const { sessionId } = store.getState().call;
        const busy =
          !!sessionId && url.includes('/call/') && !url.includes(sessionId);
        if (busy) {
          notify('Leave this call before opening another.');
        }
        return !busy;
      },
    }),
    [store],
  );
}

export function MemberStack() {
  const links = useLinks();
  useOfflineManuals();
  useDeletions();
  const [initialState] = useState(wantedState);
  useEffect(() => openAfterSignIn(null), []);

  return (
    <StackContainer links={links} initialState={initialState}>
      <Stack.Navigator {...STACK_DEFAULTS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen
          name="Admin"
          component={DashboardScreen}
          options={{ title: 'Admin dashboard' }}
        />
        <Stack.Screen name="MailedLink" component={MailedLinkScreen} />
        <Stack.Screen
          name="Invite"
          component={OpenInviteScreen}
          options={{ title: 'Join a call' }}
        />
        <Stack.Screen
          name="Room"
          component={MemberRoomScreen}
          options={{ title: 'Call', gestureEnabled: false }}
        />
        <Stack.Screen
          name="Finish"
          component={FinishScreen}
          options={{ title: 'Self-assistance' }}
        />
        <Stack.Screen
          name="Conversation"
          component={ConversationScreen}
          options={{ title: 'Chat' }}
        />
        <Stack.Screen
          name="Manual"
          component={ManualScreen}
          options={{ title: 'Manual' }}
        />
        <Stack.Screen
          name="EditManual"
          component={EditManualScreen}
          options={{ title: 'Edit manual' }}
        />
        <Stack.Screen
          name="Item"
          component={ItemScreen}
          options={{ title: 'File' }}
        />
        <Stack.Screen
          name="Annotate"
          component={AnnotateScreen}
          options={{ title: 'Annotate image', gestureEnabled: false }}
        />
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{ title: 'Call history' }}
        />
      </Stack.Navigator>
      <IncomingCalls />
    </StackContainer>
  );
}
