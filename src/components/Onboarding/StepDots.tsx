import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { Row } from '../Common/Layout';
import { useStyles } from './style';

export function StepDots({ current, steps }: { current: number; steps: number }) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('onboarding.step', { step: current + 1, steps })}
      gap="xs"
    >
      {Array.from({ length: steps }, (_, step) => (
        <View key={step} style={[styles.dot, step === current && styles.currentDot]} />
      ))}
    </Row>
  );
}
