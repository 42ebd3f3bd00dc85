import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { isInvitee } from '../../../../../core/accounts/inviteList';
import type { Role } from '../../../../../core/accounts/model';
import { Banner } from '../../../../components/Banner/Banner';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { SheetList } from '../../../../components/SheetList/SheetList';
import { TextField } from '../../../../components/TextField/TextField';
import {
  INVITE_OUTCOMES,
  isSettled,
  useInviteList,
  type ListLine,
} from '../../../../hooks/accounts/useInviteList';
import { counted } from '../../../../utils/format';
import { styles } from '../Members.styles';
import { ROLE_LOOKS, RolePicker } from './RolePicker';

const PASTE_A_LIST = {
  icon: ClipboardPaste,
  title: 'One address, or a whole list',
  line: 'Paste from a mail or a spreadsheet, and check it here before it is sent.',
};
const WHOLE = { hasMore: false, loading: false, loadMore() {}, retry() {} };

function Line({ line }: { line: ListLine }) {
  const warning = <IconTile icon={TriangleAlert} tone="amber" />;
  if (!isInvitee(line)) {
    return (
      <ListRow bare leading={warning} title={line.text} detail={line.problem} />
    );
  }
  const { email, name, role, outcome } = line;
  const result = isSettled(line) ? (
    <IconTile icon={Check} tone="green" />
  ) : (
    warning
  );
  return (
    <ListRow
      bare
      leading={outcome ? result : <IconTile icon={Mail} />}
      title={email}
      detail={
        outcome
          ? INVITE_OUTCOMES[outcome]
          : [name, ROLE_LOOKS[role].label].filter(Boolean).join(' · ')
      }
    />
  );
}

interface Props {
  text: string;
  onChangeText(text: string): void;
  onClose(): void;
}

export function InviteMembersSheet({ text, onChangeText, onClose }: Props) {
  const [role, setRole] = useState<Role>('worker');
  const list = useInviteList(text, role, onChangeText);
  const lines: ListLine[] = list.lines;
  const invited = lines.filter(({ outcome }) => outcome === 'invited').length;

  const form = (
    <>
      <TextField
        label="Email addresses"
        placeholder="name@company.com"
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={list.busy}
        value={text}
        onChangeText={typed => {
          list.clearError();
          onChangeText(typed);
        }}
        style={styles.list}
      />
      <RolePicker role={role} onChoose={setRole} />
    </>
  );
  const summary = (
    <Banner
      icon={Send}
      tone={list.busy || text ? 'blue' : 'green'}
      text={`${counted(invited, 'invitation')} sent${list.busy ? ' so far' : ''}`}
    />
  );
  const send = (
    <Button
      icon={Send}
      label={
        list.count > 1 ? `Send ${list.count} invitations` : 'Send invitation'
      }
      busy={list.busy}
      onPress={list.send}
    />
  );
  const finish = (
    <>
      {!!text && (
        <Button kind="soft" label="Fix the rest" onPress={list.edit} />
      )}
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet tall title="Invite members" onClose={onClose}>
      <SheetList
        list={{
          ...WHOLE,
          items: lines.map((line, index) => ({ line, id: String(index) })),
        }}
        renderRow={({ line }) => <Line line={line} />}
        empty={PASTE_A_LIST}
        header={list.sent ? summary : form}
        footer={
          <>
            <ErrorText message={list.error} />
            {list.sent && !list.busy ? finish : send}
          </>
        }
      />
    </Sheet>
  );
}
