import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useStyles } from './style';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  labelOf(option: T): string;
  onChange(option: T): void;
}

export function Segments<T extends string>({ label, options, value, labelOf, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="small" bold tone={option === value ? 'onPrimary' : 'text'}>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export const SegmentsField = <T extends string>(props: Props<T>) => (
  <Field label={props.label}>
    <Segments {...props} />
  </Field>
);
