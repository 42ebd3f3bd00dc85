import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import type { DeletionReview } from '../../../../../core/deletion/model';
import { AppText } from '../../../../components/AppText/AppText';
import type { ColorName } from '../../../../constants/theme';
import { usePalette } from '../../../../hooks/usePalette';
import { counted } from '../../../../utils/format';
import { styles } from '../Deletion.styles';

interface GroupProps {
  heading: string;
  icon: LucideIcon;
  color: ColorName;
  lines: (string | false)[];
}

function Group({ heading, icon: Icon, color, lines }: GroupProps) {
  const palette = usePalette();
  return (
    <View role="group" aria-label={heading} style={styles.outcomes}>
      <AppText variant="row">{heading}</AppText>
      {lines.map(
        line =>
          line && (
            <View key={line} style={styles.outcome}>
              <View style={styles.bullet}>
                <Icon size={17} color={palette[color]} />
              </View>
              <AppText style={styles.words}>{line}</AppText>
            </View>
          ),
      )}
    </View>
  );
}

export function Outcomes({ goes, stays }: DeletionReview) {
  const titles = stays.manualTitles.map(title => `“${title}”`);
  return (
    <>
      <Group
        heading="What will go"
        icon={Trash}
        color="dangerText"
        lines={[
          'Their sign-in, name and address',
          goes.files > 0 && counted(goes.files, 'file'),
          goes.messages > 0 && counted(goes.messages, 'message'),
          goes.marks > 0 &&
            `${counted(goes.marks, 'mark')} in calls and on videos`,
          goes.manuals > 0 &&
            `Their progress in ${counted(goes.manuals, 'manual')}`,
        ]}
      />
      <Group
        heading="What remains"
        icon={Archive}
        color="secondary"
        lines={[
          'Calls and conversations, where they read “Deleted user”',
          goes.files > 0 &&
            'Any annotated copies that others made of their photos',
          titles.length > 0 &&
            `Copies of their files in ${counted(titles.length, 'manual')}: ${titles.join(', ')}`,
          stays.snapshots + stays.recordings > 0 &&
            `${counted(stays.snapshots, 'snapshot')} and ${counted(stays.recordings, 'recording')} by others, which may show their camera, voice or marks`,
        ]}
      />
    </>
  );
}
