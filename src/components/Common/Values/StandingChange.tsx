import { View } from 'react-native';
import { useWords } from '../../../i18n/useWords';
import { AXES } from '../../../services/axes';
import type { Standing } from '../../../services/growth';
import { formatPoints } from '../../../services/points';
import { StatGrid } from '../StatGrid';
import { SoftText, Text } from '../Text';

export function StandingChange({ before, after }: { before: Standing; after: Standing }) {
  const { t, format } = useWords();
  const columns = [
    {
      tone: 'text' as const,
      name: t('history.level'),
      before: format.level(before.level),
      after: format.level(after.level),
    },
    ...AXES.map((axis) => ({
      tone: axis,
      name: t(`terms.axis.${axis}`),
      before: formatPoints(before[axis]),
      after: formatPoints(after[axis]),
    })),
  ];

  return (
    <StatGrid>
      {columns.map(({ tone, ...column }) => (
        <View key={tone} accessible role="group" aria-label={t('insight.changed.fromTo', column)}>
          <SoftText>{`${column.before} →`}</SoftText>
          <Text variant="number" tone={tone}>
            {column.after}
          </Text>
          <SoftText>{column.name}</SoftText>
        </View>
      ))}
    </StatGrid>
  );
}
