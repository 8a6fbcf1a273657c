import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { WithdrawForm } from '../components/payouts/WithdrawForm';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useAdapters } from '../hooks/useAdapters';
import { useEarningsSummary } from '../hooks/useEarnings';
import { usePayoutMethods } from '../hooks/usePayoutMethods';
import { useScreenExit } from '../hooks/useScreenExit';
import { useWithdrawal } from '../hooks/useWithdrawal';
import { showToast } from '../utils/toast';

export function WithdrawScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { replaceScreen } = useScreenExit();
  const summaryQuery = useEarningsSummary();
  const methodsQuery = usePayoutMethods();
  const withdrawal = useWithdrawal((payout, { isRecovered }) => {
    if (isRecovered) showToast(t('payouts.withdraw.recovered'), 'info');
    else haptics.play('success');
    replaceScreen('Payout', { payoutId: payout.id, isResult: true });
  });

  if (summaryQuery.data && methodsQuery.data?.items.length) {
    return (
      <WithdrawForm
        summary={summaryQuery.data}
        methods={methodsQuery.data}
        withdrawal={withdrawal}
      />
    );
  }
  return (
    <Screen title={t('payouts.withdraw.title')}>
      <QueryView query={summaryQuery.data ? methodsQuery : summaryQuery}>
        {() => (
          <EmptyState
            icon="business"
            title={t('payouts.withdraw.noMethodTitle')}
            message={t('payouts.withdraw.noMethodMessage')}
            actionLabel={t('payouts.withdraw.addMethod')}
            onAction={() => navigation.navigate('PayoutMethods')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
