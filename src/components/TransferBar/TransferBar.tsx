import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from '../../hooks/usePalette';
import { fileSize } from '../../utils/media';
import { AppText } from '../AppText/AppText';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
  /** Names a wait of unknown length, which then shows in place of the share. */
  waitingFor?: string;
}

/** How much of a file has been sent or received. */
export function TransferBar({ label, fraction, sizeBytes, waitingFor }: Props) {
  const palette = usePalette();
  const percent = Math.floor(fraction * 100);
  return (
    <>
      <AppText variant="meta" color="secondary">
        {waitingFor ?? `${percent}% of ${fileSize(sizeBytes)}`}
      </AppText>
      <View role="progressbar" aria-label={label} aria-valuenow={percent}>
        <Bar
          progress={percent / 100}
          indeterminate={!!waitingFor}
          width={null}
          height={4}
          borderWidth={0}
          color={palette.link}
          unfilledColor={palette.divider}
        />
      </View>
    </>
  );
}
