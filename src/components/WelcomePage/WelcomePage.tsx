import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { NoNetworkBanner } from '../Banner/Banner';
import { Card } from '../Card/Card';
import { HeroHeader } from '../HeroHeader/HeroHeader';
import { Logo } from '../Logo/Logo';
import { ScrollPage } from '../Page/ScrollPage';
import { MarkedValve } from './MarkedValve';
import { welcomeStyles } from './WelcomePage.styles';

interface Props {
  title: string;
  /** The form, in the first card. */
  children: ReactNode;
  below?: ReactNode;
}

/** The frame of the screens before sign-in. */
export function WelcomePage({ title, children, below }: Props) {
  const styles = useStyles(welcomeStyles);
  const { wide } = useLayout();
  const form = (
    <>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <NoNetworkBanner consequence="Connect to carry on." />
      {children}
    </>
  );

  if (!wide) {
    return (
      <ScrollPage
        header={
          <HeroHeader
            eyebrow="An expert at your side"
            title="Overshoulder"
            trailing={<Logo size={56} />}
            card={form}
          />
        }
      >
        {below}
      </ScrollPage>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.split}>
      <View style={styles.brand}>
        <View style={styles.name}>
          <Logo size={56} />
          <AppText role="heading" variant="hero" color="onPrimary">
            Overshoulder
          </AppText>
        </View>
        <MarkedValve />
        <AppText
          variant="title"
          color="onPrimary"
          centered
          style={styles.promise}
        >
          Show the machine. An expert sees it live and marks the very part.
        </AppText>
      </View>
      <ScrollView
        style={styles.side}
        contentContainerStyle={styles.centred}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.forms}>
          <Card style={styles.form}>{form}</Card>
          {below}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
