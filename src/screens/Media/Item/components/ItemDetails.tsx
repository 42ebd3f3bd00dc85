import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Ruler from 'lucide-react-native/icons/ruler';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { View } from 'react-native';
import { sessionTitle } from '../../../../../core/calls/model';
import { formatLength } from '../../../../../core/measure/length';
import { isPrivate, type Item } from '../../../../../core/media/model';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Button } from '../../../../components/Button/Button';
import { ControlButton } from '../../../../components/Button/ControlButton';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { ShareToChat } from '../../../../components/ShareToChat/ShareToChat';
import { TagChips } from '../../../../components/TagEditor/TagChip';
import { TagSheet } from '../../../../components/TagEditor/TagSheet';
import { CONTROL_HEIGHT } from '../../../../constants/theme';
import type { ItemFacts } from '../../../../hooks/media/useItemDetails';
import { useMember } from '../../../../hooks/useAccount';
import { useLayout } from '../../../../hooks/useLayout';
import { useStyles } from '../../../../hooks/usePalette';
import type { MemberNavigation } from '../../../../types/navigation';
import { available } from '../../../../utils/controls';
import { fileSize, kindName } from '../../../../utils/media';
import { itemStyles } from '../Item.styles';

const facts = ({ width, height, sizeBytes }: Item) =>
  `${width ? `${width} × ${height} · ` : ''}${fileSize(sizeBytes)}`;

/** Whose an item is and where it comes from, its tags, and what can be done with it. */
export function ItemDetails({
  item,
  details,
}: {
  item: Item;
  details: ItemFacts;
}) {
  const navigation = useNavigation<MemberNavigation>();
  const styles = useStyles(itemStyles);
  const { wide } = useLayout();
  const member = useMember();
  const { id, kind, sessionId, measurementMm } = item;
  const { ownerName, session, manages } = details;
  const [sheet, setSheet] = useState<'tags' | 'share' | 'chat'>();
  const close = () => setSheet(undefined);
  const [main, ...others] = available([
    kind === 'photo' && {
      id: 'annotate',
      label: 'Annotate image',
      icon: PenLine,
      onPress: () => navigation.navigate('Annotate', { id }),
    },
    (manages || !isPrivate(item)) && {
      id: 'chat',
      label: 'Share to chat',
      icon: Send,
      onPress: () => setSheet('chat'),
    },
    details.mayTag && {
      id: 'tags',
      label: item.tags.length > 0 ? 'Edit tags' : 'Add tags',
      icon: Tag,
      onPress: () => setSheet('tags'),
    },
  ]);

  return (
    <View style={styles.details}>
      <View style={wide ? styles.stacked : styles.actions}>
        {main && <Button {...main} style={!wide && styles.grow} />}
        {others.map(control =>
          wide ? (
            <Button key={control.id} kind="neutral" {...control} />
          ) : (
            <ControlButton
              key={control.id}
              control={control}
              size={CONTROL_HEIGHT}
            />
          ),
        )}
      </View>
      <TagChips
        tags={item.tags}
        action="search"
        onPress={tag =>
          navigation.popTo('Home', { screen: 'Gallery', params: { tag } })
        }
      />
      <ListRow
        bare
        leading={
          ownerName ? (
            <Avatar name={ownerName} />
          ) : (
            <IconTile icon={Info} tone="grey" />
          )
        }
        title={ownerName ?? kindName(item)}
        detail={facts(item)}
      />
      {measurementMm !== null && (
        <ListRow
          bare
          leading={<IconTile icon={Ruler} tone="amber" />}
          title={formatLength(measurementMm)}
          detail="Measured length"
        />
      )}
      {!!sessionId && (
        <ListRow
          bare
          leading={<IconTile icon={Video} />}
          title="Open session"
          detail={session ? sessionTitle(session) : undefined}
          onPress={() =>
            navigation.navigate('Session', { sessionId }, { pop: true })
          }
        />
      )}
      {isPrivate(item) && (
        <ListRow
          bare
          leading={<IconTile icon={Lock} tone="purple" />}
          title={manages ? 'Share with everyone' : 'Private file'}
          detail="Only its owner and the chats that it was sent to can open it."
          onPress={manages ? () => setSheet('share') : undefined}
        />
      )}

      {sheet === 'chat' && (
        <ShareToChat files={[{ mediaId: id, kind }]} onClose={close} />
      )}
      {sheet === 'tags' && (
        <TagSheet tags={item.tags} onSave={details.retag} onClose={close} />
      )}
      {sheet === 'share' && (
        <ConfirmSheet
          title="Share with everyone?"
          message={`Every member of ${member.orgName} will find this file in the gallery. This cannot be undone.`}
          confirmLabel="Share"
          onConfirm={details.shareWithEveryone}
          onClose={close}
        />
      )}
    </View>
  );
}
