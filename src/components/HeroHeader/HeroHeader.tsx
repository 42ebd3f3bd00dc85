import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lightPalette } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { PaletteContext, usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { heroStyles } from './HeroHeader.styles';

interface Props {
  title: string;
  /** The small line above the title. */
  eyebrow?: string;
  eyebrowIcon?: LucideIcon;
  onBack?(): void;
  trailing?: ReactNode;
  /** Inside the header, below the title, and light in both themes. */
  children?: ReactNode;
  /** In a card that overlaps the header's lower edge. */
  card?: ReactNode;
}

export function HeroHeader({
  title,
  eyebrow,
  eyebrowIcon: Icon,
  onBack,
  trailing,
  children,
  card,
}: Props) {
  const palette = usePalette();
  const styles = useStyles(heroStyles);
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const { short } = useLayout();
  return (
    <View>
      {focused && <StatusBar barStyle="light-content" />}
      <View style={[styles.hero, { paddingTop: insets.top }]}>
        <View
          style={[
            styles.content,
            short && styles.low,
            !!card && styles.aboveCard,
          ]}
        >
          <View style={styles.line}>
            {onBack && (
              <IconButton
                kind="onHero"
                icon={ArrowLeft}
                label="Back"
                onPress={onBack}
              />
            )}
            <View style={styles.words}>
              {!!eyebrow && (
                <View style={styles.eyebrow}>
                  {Icon && <Icon size={14} color={palette.onPrimarySoft} />}
                  <AppText
                    color="onPrimarySoft"
                    numberOfLines={1}
                    style={styles.words}
                  >
                    {eyebrow}
                  </AppText>
                </View>
              )}
              <AppText
                role="heading"
                variant={onBack ? 'title' : 'hero'}
                color="onPrimary"
                numberOfLines={2}
              >
                {title}
              </AppText>
            </View>
            {trailing}
          </View>
          <PaletteContext value={lightPalette}>{children}</PaletteContext>
        </View>
      </View>
      {!!card && (
        <View style={styles.overlap}>
          <Card>{card}</Card>
        </View>
      )}
    </View>
  );
}
