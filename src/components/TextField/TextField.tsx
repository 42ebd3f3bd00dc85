import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { ErrorText } from '../ErrorText/ErrorText';
import { textFieldStyles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows the label as the placeholder, where the field explains itself. */
  compact?: boolean;
  error?: string;
  icon?: LucideIcon;
  /** Inside the field, at its end. */
  accessory?: ReactNode;
  /** Beside the field. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  compact,
  error,
  icon: Icon,
  accessory,
  action,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const styles = useStyles(textFieldStyles);
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!compact && <AppText variant="label">{label}</AppText>}
      <View style={styles.line}>
        <View
          style={[
            styles.box,
            focused && styles.focused,
            !!error && styles.wrong,
          ]}
        >
          {Icon && (
            <View style={styles.icon}>
              <Icon size={20} color={palette.secondary} />
            </View>
          )}
          <TextInput
            aria-label={label}
            placeholder={compact ? label : undefined}
            placeholderTextColor={palette.secondary}
            maxFontSizeMultiplier={2}
            style={[styles.input, style]}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...input}
          />
          {accessory}
        </View>
        {action}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
