import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import type { Upload } from '../../services/media/upload';
import { Button } from '../Button/Button';
import { uploadListStyles } from './UploadList.styles';
import { UploadRow } from './UploadRow';

const SHOWN_AT_FIRST = 4;

/** Uploads with their progress, cancel and retry. Shows nothing when there are none. */
export function UploadList({ uploads }: { uploads: Upload[] }) {
  const styles = useStyles(uploadListStyles);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (uploads.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label="Uploads" style={styles.list}>
      {uploads.slice(0, limit).map(upload => (
        <UploadRow key={upload.request.key} upload={upload} />
      ))}
      {uploads.length > limit && (
        <Button
          kind="link"
          label={`Show ${uploads.length - limit} more`}
          onPress={() => setLimit(uploads.length)}
        />
      )}
    </View>
  );
}
