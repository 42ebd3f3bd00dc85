import { useStyles } from '../../hooks/usePalette';
import { Avatar } from '../Avatar/Avatar';
import { heroStyles } from './HeroHeader.styles';

export function HeroAvatar({ name }: { name: string }) {
  return <Avatar name={name} size={56} style={useStyles(heroStyles).avatar} />;
}
