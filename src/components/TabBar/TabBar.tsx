import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Logo } from '../Logo/Logo';
import { Tappable } from '../Tappable/Tappable';
import { tabBarStyles } from './TabBar.styles';

export interface TabLook {
  icon: LucideIcon;
  /** Shown at the icon's corner, such as a count of unread messages. */
  Badge?: ComponentType;
}

interface Props {
  tabs: (TabLook & { name: string })[];
  selected: string;
  /** A column at the side, in place of a row at the bottom. */
  rail: boolean;
  onSelect(name: string): void;
}

export function TabBar({ tabs, selected, rail, onSelect }: Props) {
  const palette = usePalette();
  const styles = useStyles(tabBarStyles);
  const insets = useSafeAreaInsets();
  const { short } = useLayout();
  return (
    <View
      style={
        rail
          ? [styles.rail, { paddingTop: insets.top }]
          : [
              styles.bar,
              {
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            ]
      }
    >
      {rail && (
        <View style={styles.logo}>
          <Logo size={48} />
        </View>
      )}
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {tabs.map(({ name, icon: Icon, Badge }) => {
          const active = name === selected;
          const color = active ? 'link' : 'secondary';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => onSelect(name)}
              style={[styles.tab, !rail && styles.inBar, short && styles.low]}
            >
              <View style={rail && [styles.icon, active && styles.activeIcon]}>
                <View>
                  <Icon size={24} color={palette[color]} />
                  <View style={styles.badge}>{Badge && <Badge />}</View>
                </View>
              </View>
              <AppText
                variant="tag"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
