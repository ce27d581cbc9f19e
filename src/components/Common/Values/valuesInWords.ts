import type { TFunction } from 'i18next';
import { AXES } from '../../../services/axes';
import { formatPoints, type Values } from '../../../services/points';

export const valuesInWords = (t: TFunction, values: Values) =>
  AXES.map((axis) => `${t(`terms.axis.${axis}`)} ${formatPoints(values[axis])}`).join(
    t('terms.listSeparator'),
  );
