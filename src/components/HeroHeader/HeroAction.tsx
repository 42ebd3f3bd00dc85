import { useLayout } from '../../hooks/useLayout';
import type { Control } from '../../types/control';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';

/** A hero header's button: an icon, with its label where there is room. */
export function HeroAction(
  action: Pick<Control, 'label' | 'icon' | 'onPress'>,
) {
  const Shown = useLayout().across ? Button : IconButton;
  return <Shown kind="onHero" {...action} />;
}
