import { Row } from '../Layout';
import { Chip } from './Chip';

interface Props<T> {
  label: string;
  options: readonly T[];
  /** A list where several can be chosen. */
  chosen: T | T[] | undefined;
  labelOf(option: T): string;
  onPress(option: T): void;
}

export function ChipGroup<T extends string | number>({
  label,
  options,
  chosen,
  labelOf,
  onPress,
}: Props<T>) {
  const takesSeveral = Array.isArray(chosen);
  return (
    <Row wrap role={takesSeveral ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role={takesSeveral ? 'checkbox' : 'radio'}
          label={labelOf(option)}
          isChosen={takesSeveral ? chosen.includes(option) : chosen === option}
          onPress={() => onPress(option)}
        />
      ))}
    </Row>
  );
}
