import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { dotted } from '../../i18n/formats';
import { Chip } from '../Common/Form/Chip';
import { Shelf } from '../Common/Shelf';
import { SoftText } from '../Common/Text';

interface Props {
  title: string;
  chips: (ComponentProps<typeof Chip> & { id: string })[];
}

export function ChipShelf({ title, chips }: Props) {
  if (!chips.length) return null;
  return (
    <View>
      <SoftText bold>{dotted(title, `${chips.length}`)}</SoftText>
      <Shelf
        inset="xl"
        initialNumToRender={3}
        data={chips}
        renderItem={({ item: { id, ...chip } }) => <Chip {...chip} />}
      />
    </View>
  );
}
