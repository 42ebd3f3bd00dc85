import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { EmptyState, type EmptyStateProps } from '../EmptyState/EmptyState';
import { Logo } from '../Logo/Logo';
import { CentredPage } from './CentredPage';
import { pageStyles } from './Page.styles';

interface Props extends EmptyStateProps {
  /** The way out. It is the main button unless there is an action. */
  exit?: EmptyStateProps['action'];
}

/** A whole screen that says one thing. It may be all that a guest ever sees, so it bears the name. */
export function MessagePage({ action, exit, ...message }: Props) {
  return (
    <CentredPage>
      <View style={useStyles(pageStyles).brand}>
        <Logo size={36} />
        <AppText variant="title">Overshoulder</AppText>
      </View>
      <EmptyState {...message} action={action ?? exit} />
      {action && exit && <Button kind="link" {...exit} />}
    </CentredPage>
  );
}
