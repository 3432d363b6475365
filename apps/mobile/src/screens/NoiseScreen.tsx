import { TabScreen } from '@/components/layout/TabScreen';

export function NoiseScreen() {
  return <TabScreen title="Noise" />;
}
