import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { PayoutDetail } from '../components/payouts/PayoutDetail';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/SkeletonList';
import { usePayout } from '../hooks/usePayouts';

/** With `isResult`, the screen has replaced Withdraw, and ends that flow with Done. */
export function PayoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { payoutId, isResult } = route.params;
  const query = usePayout(payoutId);

  return (
    <Screen
      title={t('payouts.detail.title')}
      onRefresh={() => query.refetch()}
      footer={isResult && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryView query={query} skeleton={<SkeletonList height={160} />}>
        {(payout) => <PayoutDetail payout={payout} />}
      </QueryView>
    </Screen>
  );
}
