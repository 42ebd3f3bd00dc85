import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Layer } from '../Layer/Layer';
import { Notices } from '../Notices/Notices';
import { sheetStyles } from './Sheet.styles';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** For content that scrolls by itself, such as a list: it gets a tall, unpadded frame. */
  tall?: boolean;
}

/** A bottom sheet, or a centred dialog on a wide window. It is open while it is mounted. */
export function Sheet({ title, onClose, children, tall }: Props) {
  const styles = useStyles(sheetStyles);
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Layer
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.area,
          wide && styles.wideArea,
          { paddingTop: insets.top },
        ]}
      >
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.panel,
            wide ? styles.dialog : { paddingBottom: insets.bottom },
            tall && styles.tall,
          ]}
        >
          {!wide && <View style={styles.handle} />}
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              kind="neutral"
              icon={X}
              label="Close"
              onPress={onClose}
            />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <Notices />
    </Layer>
  );
}
