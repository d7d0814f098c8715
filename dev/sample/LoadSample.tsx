import { useServices } from '../../src/hooks/services';
import { useStack } from '../../src/screens/shell/routes';
import { Button } from '../../src/ui/Button';
import { useRunTask } from '../../src/ui/tasks';
import { useAction } from '../../src/ui/use-action';
import { SCALES } from './building';
import { loadSampleOrder } from './load';

export function LoadSample() {
  const services = useServices();
  const navigation = useStack();
  const runTask = useRunTask();
  const load = useAction(async () => {
    const orderId = await runTask('Loading the sample order', (task) => loadSampleOrder(services, SCALES.clinic, task));
    navigation.navigate('Order', { orderId });
  });
  return <Button kind="quiet" icon="flask-outline" label="Load sample order" onPress={load} />;
}
