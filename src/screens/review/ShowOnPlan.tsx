import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/Button';
import { useStack } from '../shell/routes';

export function ShowOnPlan({ orderId, doorId }: { orderId: string; doorId: string }) {
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <IconButton
      icon="map-search-outline"
      label={t('review.showOnPlan')}
      onPress={() => navigation.navigate('Plan', { orderId, doorId })}
    />
  );
}
