import History from 'lucide-react-native/icons/history';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function OpenHistoryButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={History}
      aria-label="History"
      onPress={() => navigation.navigate('History')}
    />
  );
}
