import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ComponentType, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import * as z from 'zod';
import type { CallPreview } from '../../../../core/calls/api';
import { sessionTitle, titleField } from '../../../../core/calls/model';
import { AppText } from '../../../components/AppText/AppText';
import { Banner, NoNetworkBanner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { TextField } from '../../../components/TextField/TextField';
import { useForm } from '../../../hooks/useForm';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/usePalette';
import { useWatched } from '../../../hooks/useWatched';
import type { LocalMedia } from '../../../services/call/localMedia';
import { peopleCount } from '../../../utils/format';
import { InputProblems } from '../Devices/InputProblems';
import { CameraPreview } from './components/CameraPreview';
import { lobbyStyles } from './Lobby.styles';

const lobbyForm = z.object({ title: titleField });

export interface LobbyProps {
  preview: CallPreview;
  media: LocalMedia;
  onJoin(title?: string): Promise<void>;
  onBack(): void;
  /** Members hand it in, so that guests never download it. */
  InviteSheet?: ComponentType<{ sessionId: string; onClose(): void }>;
  /** Shown once the camera and the microphone have been tried. */
  children?: ReactNode;
}

export function LobbyScreen({
  preview,
  media,
  onJoin,
  onBack,
  InviteSheet,
  children,
}: LobbyProps) {
  const styles = useStyles(lobbyStyles);
  const { wide, short } = useLayout();
  const { ready, cameraProblem } = useWatched(media.state);
  const [inviting, setInviting] = useState(false);
  const hosting = preview.isHost && preview.kind === 'call';
  const form = useForm(lobbyForm, { title: preview.title }, ({ title }) =>
    onJoin(hosting ? title : undefined),
  );
  const beside = wide || short;
  const verb = preview.kind === 'self' ? 'Start' : 'Join';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.lobby}>
      <View style={styles.header}>
        <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        <View style={styles.words}>
          <AppText role="heading" variant="section" numberOfLines={1}>
            {hosting && preview.people.length === 0 && !preview.title
              ? 'New call'
              : sessionTitle(preview)}
          </AppText>
          <AppText variant="meta" color="secondary" numberOfLines={1}>
            {preview.people.length > 0
              ? `${peopleCount(preview.people.length)} in the call`
              : 'Check your camera and sound'}
          </AppText>
        </View>
        {hosting && (
          <IconButton
            icon={UserPlus}
            label="Invite"
            onPress={() => setInviting(true)}
          />
        )}
      </View>

      <View
        style={[styles.body, beside && styles.beside, wide && styles.roomy]}
      >
        <CameraPreview media={media} />
        <View style={[styles.panel, beside && styles.sidePanel]}>
          {wide && (
            <AppText variant="hero">Ready to {verb.toLowerCase()}?</AppText>
          )}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.details}
            contentContainerStyle={styles.detailsContent}
          >
            {preview.isRecorded && (
              <Banner
                icon={CircleDot}
                tone="red"
                text="This call is being recorded."
              />
            )}
            <InputProblems media={media} />
            <NoNetworkBanner consequence="Connect to join." />
            {ready && children}
            {hosting && (
              <TextField
                label="Title (optional)"
                placeholder="Line 2 gearbox"
                returnKeyType="done"
                {...form.field('title')}
              />
            )}
          </ScrollView>
          <ErrorText message={form.error} />
          <Button
            label={cameraProblem ? `${verb} with audio only` : verb}
            disabled={!ready}
            busy={form.busy}
            onPress={form.submit}
          />
        </View>
      </View>
      {inviting && InviteSheet && (
        <InviteSheet
          sessionId={preview.sessionId}
          onClose={() => setInviting(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
