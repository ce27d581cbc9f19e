import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import { Button } from '../Common/Button';
import { IconButton } from '../Common/IconButton';

function useLogHike() {
  const { t } = useWords();
  const navigation = useNavigation();
  return {
    icon: 'add',
    label: t('common.logHike'),
    onPress: () => navigation.navigate('LogHike', {}),
  } as const;
}

export function LogHikeButton() {
  return <Button {...useLogHike()} />;
}

export function LogHikeTile() {
  return <IconButton tile {...useLogHike()} />;
}
