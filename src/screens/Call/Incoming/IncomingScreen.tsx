import type { LucideIcon } from 'lucide-react-native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { ROLE_NAMES, type User } from '../../../../core/accounts/model';
import { AppText } from '../../../components/AppText/AppText';
import { DarkArea } from '../../../components/DarkArea/DarkArea';
import { Pill } from '../../../components/Pill/Pill';
import { Tappable } from '../../../components/Tappable/Tappable';
import type { ColorName } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { usePalette, useStyles } from '../../../hooks/usePalette';
import { device } from '../../../services/environment';
import { RingingAvatar } from './components/RingingAvatar';
import { incomingStyles } from './Incoming.styles';

export interface IncomingProps {
  caller: User;
  title: string;
  onAccept(): void;
  onDecline(): void;
}

interface AnswerProps {
  label: string;
  icon: LucideIcon;
  fill: ColorName;
  ink: ColorName;
  onPress(): void;
}

function Answer({ label, icon: Icon, fill, ink, onPress }: AnswerProps) {
  const palette = usePalette();
  const styles = useStyles(incomingStyles);
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.answer}>
      <View style={[styles.disc, { backgroundColor: palette[fill] }]}>
        <Icon size={32} color={palette[ink]} />
      </View>
      <AppText variant="row">{label}</AppText>
    </Tappable>
  );
}

export function IncomingScreen({
  caller,
  title,
  onAccept,
  onDecline,
}: IncomingProps) {
  const styles = useStyles(incomingStyles);
  const { short } = useLayout();
  const { ring, Cover } = device().ringer;

  useEffect(() => {
    Keyboard.dismiss();
    return ring();
  }, [ring]);

  const screen = (
    <DarkArea>
      <ScrollView
        contentContainerStyle={[styles.screen, short && styles.across]}
      >
        {/* Takes the focus, so that someone who is typing does not answer by accident. */}
        <View tabIndex={0} style={styles.who}>
          <AppText variant="row" color="secondary">
            Incoming call
          </AppText>
          <RingingAvatar name={caller.displayName} size={short ? 88 : 120} />
          <AppText role="heading" variant="hero" centered numberOfLines={3}>
            {caller.displayName}
          </AppText>
          <AppText color="secondary">{ROLE_NAMES[caller.role]}</AppText>
          {!!title && <Pill tone="blue" icon={Video} label={title} />}
        </View>
        <View style={styles.answers}>
          <Answer
            label="Decline"
            icon={PhoneOff}
            fill="danger"
            ink="onPrimary"
            onPress={onDecline}
          />
          <Answer
            label="Accept"
            icon={Video}
            fill="success"
            ink="matte"
            onPress={onAccept}
          />
        </View>
      </ScrollView>
    </DarkArea>
  );
  return Cover ? (
    <Cover>{screen}</Cover>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Incoming call"
      animationType="fade"
      onRequestClose={onDecline}
    >
      {screen}
    </Modal>
  );
}
