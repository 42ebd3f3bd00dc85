import { View, type ViewProps } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { cardStyles } from './Card.styles';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles(cardStyles).card, style]} {...rest} />;
}
