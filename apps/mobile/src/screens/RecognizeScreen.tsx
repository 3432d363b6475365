import { TabScreen } from '@/components/layout/TabScreen';

export function RecognizeScreen() {
  return <TabScreen title="Recognize" />;
}
