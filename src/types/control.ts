import type { LucideIcon } from 'lucide-react-native';

/** A toolbar button, as data. */
export interface Control {
  id: string;
  label: string;
  /** Under the icon, where the label is too long. It must be part of the label. */
  caption?: string;
  icon: LucideIcon;
  /** Lit: `on` for a chosen tool, `alert` for what needs attention. */
  state?: 'on' | 'alert';
  /** The colour of a dot in its corner. */
  swatch?: string;
  /** A count of things waiting, such as unread messages. */
  count?: number;
  disabled?: boolean;
  /** Its key on a PC, such as `p` or `mod+z`. */
  shortcut?: string;
  onPress(): void;
}
