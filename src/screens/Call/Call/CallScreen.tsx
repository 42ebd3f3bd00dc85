import Check from 'lucide-react-native/icons/check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { ControlButton } from '../../../components/Button/ControlButton';
import type { ThreadProps } from '../../../components/Thread/Thread';
import { Toolbar } from '../../../components/Toolbar/Toolbar';
import { SLOT } from '../../../components/Toolbar/Toolbar.styles';
import { useCall, useSessionKind } from '../../../hooks/call/useCall';
import { useMediaControls } from '../../../hooks/call/useMediaControls';
import { useViewControls } from '../../../hooks/call/useViewControls';
import { useCallChat } from '../../../hooks/chat/useCallChat';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/usePalette';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { device } from '../../../services/environment';
import type { Control } from '../../../types/control';
import { available, pickControls } from '../../../utils/controls';
import { CallChat } from '../CallChat/CallChat';
import { DevicesSheet } from '../Devices/DevicesSheet';
import { callStyles, SIDE_WIDTH } from './Call.styles';
import { CallHeader } from './components/CallHeader';
import { ClearMarksSheet } from './components/ClearMarksSheet';
import { FinishSheet } from './components/FinishSheet';
import { InvitePrompt } from './components/InvitePrompt';
import { LeaveSheet } from './components/LeaveSheet';
import { PeopleSheet } from './components/PeopleSheet';
import { ShortcutsSheet } from './components/ShortcutsSheet';
import { Stage } from './components/Stage';
import { Tiles } from './components/Tiles';
import { WideHeader } from './components/WideHeader';

/** Where controls go, by id and most needed first. Any other is under More. */
const NARROW = {
  header: {
    call: ['leave', 'invite', 'flip', 'mic'],
    self: ['leave', 'record', 'flip', 'mic'],
  },
  bar: [
    'stroke',
    'arrow',
    'text',
    'eraser',
    'undo',
    'freeze',
    'point',
    'camera',
  ],
};
const WIDE = {
  header: { call: ['people', 'invite'], self: ['check'] },
  bar: [
    'leave',
    'mic',
    'stroke',
    'arrow',
    'text',
    'eraser',
    'undo',
    'freeze',
    'snapshot',
    'record',
    'point',
    'camera',
    'screen',
    'chat',
  ],
  groups: [
    ['point', 'stroke', 'arrow', 'text', 'eraser', 'undo'],
    ['freeze', 'snapshot', 'record'],
    ['mic', 'camera', 'screen', 'chat', 'more'],
    ['leave'],
  ],
};

interface Props {
  /** What this kind of user can do beyond a guest. */
  extraControls?: Control[];
  /** Shown in the corner of the large tile. */
  badges?: ReactNode;
  /** Lies over the large tile. */
  overlay?: ReactNode;
  /** A `CallPanel`, which takes the place of the tiles on a wide window. */
  panel?: ReactNode;
  /** The chat, where it can do more than a guest's. */
  ThreadView?: ComponentType<ThreadProps>;
}

export function CallScreen({
  extraControls = [],
  badges,
  overlay,
  panel,
  ThreadView,
}: Props) {
  const styles = useStyles(callStyles);
  const { wide, short, width } = useLayout();
  const { media } = useCall();
  const kind = useSessionKind();
  const [sheet, setSheet] = useState<
    'leave' | 'people' | 'devices' | 'clear' | 'shortcuts'
  >();
  const close = () => setSheet(undefined);
  const showPeople = () => setSheet('people');
  const showDevices = () => setSheet('devices');
  const chat = useCallChat();

  // The back button asks first, as Leave does.
  useBackGuard(() => setSheet('leave'));

  const controls = available([
    ...useViewControls(() => setSheet('clear')),
    ...extraControls,
    kind === 'call' && chat.control,
    ...useMediaControls(media, showDevices, showDevices),
    kind === 'call' && {
      id: 'people',
      label: 'People',
      icon: Users,
      onPress: showPeople,
    },
    !!device().watchKeys && {
      id: 'shortcuts',
      label: 'Shortcuts',
      icon: Keyboard,
      shortcut: '?',
      onPress: () => setSheet('shortcuts'),
    },
    {
      id: 'leave',
      ...(kind === 'self'
        ? { label: 'Finish', icon: Check, state: 'on' }
        : { label: 'Leave', icon: PhoneOff, state: 'alert' }),
      onPress: () => setSheet('leave'),
    },
  ]);
  useShortcuts(controls);

  const places = wide ? WIDE : NARROW;
  const inHeader = pickControls(controls, places.header[kind]);
  const shutter = !wide && controls.find(({ id }) => id === 'snapshot');
  const invite = controls.find(({ id }) => id === 'invite');
  const prompt = invite && <InvitePrompt onInvite={invite.onPress} />;
  const toolbar = (
    <Toolbar
      controls={controls.filter(
        control => control !== shutter && !inHeader.includes(control),
      )}
      priority={places.bar}
      groups={wide ? WIDE.groups : undefined}
      slots={
        short
          ? 8
          : Math.floor(
              wide ? (width - SIDE_WIDTH) / SLOT.roomy : width / SLOT.tight,
            )
      }
      upright={short}
    />
  );

  // The stage and the chat keep their places in the tree in every layout, so turning the phone loses nothing.
  return (
    <View style={[styles.screen, short && styles.across]}>
      {wide ? (
        <WideHeader controls={inHeader} />
      ) : (
        <CallHeader controls={inHeader} upright={short} />
      )}
      <View style={[styles.screen, styles.across, wide && styles.roomy]}>
        <View style={[styles.screen, short && styles.across]}>
          <Stage badges={badges}>
            {!wide && <Tiles floating onPress={showPeople} />}
            {!wide && prompt}
            {shutter && (
              <View style={styles.shutter}>
                <ControlButton control={shutter} kind="inverse" size={64} />
              </View>
            )}
            {overlay}
          </Stage>
          {toolbar}
        </View>
        {kind === 'call' ? (
          <View style={wide && styles.side}>
            {wide && (
              <View style={panel ? styles.hidden : styles.people}>
                <Tiles onPress={showPeople} />
                {prompt}
              </View>
            )}
            {panel}
            <CallChat chat={chat} ThreadView={ThreadView} />
          </View>
        ) : (
          panel && <View style={wide && styles.side}>{panel}</View>
        )}
      </View>

      {sheet === 'leave' &&
        (kind === 'self' ? (
          <FinishSheet onClose={close} />
        ) : (
          <LeaveSheet onClose={close} />
        ))}
      {sheet === 'people' && <PeopleSheet onClose={close} />}
      {sheet === 'devices' && <DevicesSheet media={media} onClose={close} />}
      {sheet === 'clear' && <ClearMarksSheet onClose={close} />}
      {sheet === 'shortcuts' && (
        <ShortcutsSheet controls={controls} onClose={close} />
      )}
    </View>
  );
}
