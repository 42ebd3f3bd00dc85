import { fromByteArray } from 'base64-js';
import { useMemo } from 'react';
import { Image } from 'react-native';
import { FILL } from '../../constants/theme';
import type { Still } from '../../types/frames';

/** Fills its parent with a still. */
export function StillView({
  still,
  label,
  testID = 'still',
}: {
  still: Still;
  label: string;
  testID?: string;
}) {
  const source = useMemo(
    () => ({ uri: `data:image/jpeg;base64,${fromByteArray(still.jpeg)}` }),
    [still],
  );
  return (
    <Image
      testID={testID}
      aria-label={label}
      source={source}
      resizeMode="stretch"
      fadeDuration={0}
      style={FILL}
    />
  );
}
