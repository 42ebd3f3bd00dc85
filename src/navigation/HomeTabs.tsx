import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import Video from 'lucide-react-native/icons/video';
import CallsScreen from '../screens/Home/Calls/CallsScreen';
import ChatScreen from '../screens/Home/Chat/ChatScreen';
import { UnreadBadge } from '../screens/Home/Chat/UnreadBadge';
import GalleryScreen from '../screens/Home/Gallery/GalleryScreen';
import ManualsScreen from '../screens/Home/Manuals/ManualsScreen';
import ProfileScreen from '../screens/Home/Profile/ProfileScreen';
import type { TabParams } from '../types/navigation';
import { createTabNavigator } from './TabNavigator';

const Tabs = createTabNavigator<TabParams>();

export function HomeTabs() {
  return (
    <Tabs.Navigator>
      <Tabs.Screen
        name="Calls"
        component={CallsScreen}
        options={{ title: 'Calls', icon: Video }}
      />
      <Tabs.Screen
        name="Chat"
        component={ChatScreen}
        options={{ title: 'Chat', icon: MessageCircle, Badge: UnreadBadge }}
      />
      <Tabs.Screen
        name="Gallery"
        component={GalleryScreen}
        options={{ title: 'Gallery', icon: Images }}
      />
      <Tabs.Screen
        name="Manuals"
        component={ManualsScreen}
        options={{ title: 'Manuals', icon: BookOpen }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: 'Profile', icon: User }}
      />
    </Tabs.Navigator>
  );
}
