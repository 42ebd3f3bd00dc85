import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Loading } from '../../../../components/Loading/Loading';
import type { PagedList } from '../../../../hooks/usePagedList';
import { useStyles } from '../../../../hooks/usePalette';
import { useOnline } from '../../../../hooks/useStore';
import { sessionStyles } from '../Session.styles';

interface Props {
  title: string;
  /** The list whose loading, failure and further pages the section shows. */
  list?: PagedList<unknown>;
  children: ReactNode;
}

export function Section({ title, list, children }: Props) {
  const styles = useStyles(sessionStyles);
  const online = useOnline();
  const waiting = online ? (
    <Loading />
  ) : (
    <AppText color="secondary">
      This will load when you are back online.
    </AppText>
  );
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {list?.loading ? waiting : children}
      <ErrorText message={list?.error} />
      {!!list?.error && (
        <Button kind="soft" label="Try again" onPress={list.retry} />
      )}
      {list?.hasMore && (
        <Button kind="soft" label="Show more" onPress={list.loadMore} />
      )}
    </View>
  );
}
