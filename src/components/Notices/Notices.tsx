import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { noticeStyles } from './Notices.styles';

/** Below a call's header and its first labels, so that a notice hides neither Leave nor REC. */
const TOP_OFFSET = 128;

function Notice({
  text,
  failed,
  visible,
}: {
  text?: string;
  failed: boolean;
  visible: boolean;
}) {
  const styles = useStyles(noticeStyles);
  return (
    <View aria-live="polite" style={styles.area}>
      {visible && (
        <View style={[styles.notice, failed && styles.failed]}>
          <AppText variant="row" color="onOverlay" centered>
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const render: ToastConfig[string] = ({ text1, type, isVisible }) => (
  <Notice text={text1} failed={type === 'error'} visible={isVisible} />
);
const CONFIG = { success: render, info: render, error: render };

/** The library animates in JavaScript, on the thread that a call needs for its marks. */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** Where short notices appear. */
export function Notices() {
  return (
    <Toast
      config={CONFIG}
      animationConfig={AT_ONCE}
      swipeable={false}
      topOffset={useSafeAreaInsets().top + TOP_OFFSET}
    />
  );
}
