import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, View, type ModalProps } from 'react-native';
import { FILL } from '../../constants/theme';
import { useInFront } from '../../hooks/useInFront';
import { presentInTurn } from '../../services/modals';

type Lift = (content: ReactNode) => void;

const LiftContext = createContext<Lift | null>(null);

/** A modal's content, under that of any layer that it opens. */
function Pile({ children }: { children: ReactNode }) {
  const [above, setAbove] = useState<ReactNode>(null);
  return (
    <>
      <LiftContext value={setAbove}>{children}</LiftContext>
      {!!above && (
        <View aria-modal style={FILL}>
          <Pile>{above}</Pile>
        </View>
      )}
    </>
  );
}

/** Its content sees the contexts around the outer layer, and none inside that. */
function Lifted({ lift, children }: { lift: Lift; children: ReactNode }) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  useLayoutEffect(() => {
    lift(children);
    return () => lift(null);
  }, [lift, children]);
  return null;
}

function ModalInTurn({ children, ...props }: ModalProps) {
  const [visible, setVisible] = useState(false);
  useEffect(() => presentInTurn(() => setVisible(true)), []);
  return (
    <Modal {...props} visible={visible}>
      <Pile>{children}</Pile>
    </Modal>
  );
}

/**
 * iOS drops a modal that opens before another is gone, and leaves the outer one frozen
 * on the screen when two close together. So they take turns, and nested ones share one.
 */
function IosLayer(props: ModalProps) {
  const lift = useContext(LiftContext);
  return lift ? (
    <Lifted lift={lift}>{props.children}</Lifted>
  ) : (
    <ModalInTurn {...props} />
  );
}

const Shown = Platform.OS === 'ios' ? IosLayer : Modal;

/**
 * A modal that may replace another or lie on it. It is open while it is mounted and its
 * screen is in front, so a browser's Back or an answered call never leaves it on another.
 */
export function Layer(props: ModalProps) {
  return useInFront() && <Shown {...props} />;
}
