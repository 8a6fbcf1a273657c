import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { SavedMethods } from '../components/payouts/SavedMethods';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { usePayoutMethods } from '../hooks/usePayoutMethods';
import { formatTerms, METHOD_ICONS } from '../utils/payoutText';

const ADD_ROUTE_NAMES = { bank: 'AddBankAccount', card: 'AddCard' };

export function PayoutMethodsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePayoutMethods();

  return (
    <Screen title={t('payouts.methods.title')} onRefresh={() => query.refetch()}>
      <QueryView query={query}>
        {(methods) => (
          <>
            {methods.items.length > 0 ? (
              <SavedMethods methods={methods} />
            ) : (
              <EmptyState
                icon="wallet"
                title={t('payouts.methods.emptyTitle')}
                message={t('payouts.methods.emptyMessage')}
                style={styles.empty}
              />
            )}
            <ListGroup label={t('payouts.methods.addSection')}>
              {methods.terms.map(({ kind }) => (
                <ListRow
                  key={kind}
                  icon={`${METHOD_ICONS[kind]}-outline`}
                  title={t(`payouts.methods.add.${kind}`)}
                  subtitle={formatTerms(methods.terms, kind)}
                  onPress={() => navigation.navigate(ADD_ROUTE_NAMES[kind])}
                />
              ))}
            </ListGroup>
            <Banner tone="neutral" icon="lock-closed" message={t('payouts.methods.security')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 0 },
});
