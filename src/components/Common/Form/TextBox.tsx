import { useTheme } from '@react-navigation/native';
import { TextInput, type TextInputProps } from 'react-native';
import { useStyles } from './style';

// Neither `value` nor `maxLength`: rewriting or cutting text breaks Japanese composition.
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  isFaulty?: boolean;
}

export function TextBox({ label, isFaulty, style, ...props }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.soft}
      {...props}
      style={[
        styles.box,
        styles.input,
        props.multiline && styles.multiline,
        isFaulty && styles.faulty,
        style,
      ]}
    />
  );
}
