import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLayout } from '../../../hooks/useLayout';
import type { MemberScreenProps } from '../../../types/navigation';
import { ConversationView } from './ConversationView';

export default function ConversationScreen({
  navigation,
  route,
}: MemberScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const { wide } = useLayout();
  const focused = useIsFocused();

  // A wide window shows it beside the list.
  useEffect(() => {
    if (wide && focused) {
      navigation.popTo('Home', {
        screen: 'Chat',
        params: { open: conversationId },
      });
    }
  }, [navigation, conversationId, wide, focused]);

  return wide ? null : (
    <ConversationView
      key={conversationId}
      conversationId={conversationId}
      onClose={() => navigation.popTo('Home', { screen: 'Chat' })}
    />
  );
}
