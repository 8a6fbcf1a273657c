import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { PeriodTabs } from '../components/earnings/PeriodTabs';
import { StatementSummary } from '../components/earnings/StatementSummary';
import { QueryView } from '../components/QueryView';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/SkeletonList';
import { useShareStatement, useStatement } from '../hooks/useStatement';
import { spacing } from '../styles/tokens';

const PERIOD_KINDS = ['month', 'quarter'];

export function StatementsScreen() {
  const { t } = useTranslation();
  const [selection, setSelection] = useState({ period: 'month' });
  const query = useStatement(selection);
  const sharing = useShareStatement();

  function renderShareButton(fileType, variant) {
    const isSharing = sharing.isPending && sharing.variables.fileType === fileType;
    return (
      <Button
        variant={variant}
        label={t(`statements.share.${fileType}`)}
        isLoading={isSharing}
        isDisabled={!query.data || (sharing.isPending && !isSharing)}
        onPress={() => sharing.mutate({ ...selection, fileType })}
        style={styles.shareButton}
      />
    );
  }

  return (
    <Screen
      title={t('statements.title')}
      onRefresh={() => query.refetch()}
      footer={
        <Row gap={spacing.md}>
          {renderShareButton('csv', 'secondary')}
          {renderShareButton('pdf', 'primary')}
        </Row>
      }
    >
      <PeriodTabs kinds={PERIOD_KINDS} selection={selection} onSelect={setSelection} />
      <QueryView query={query} skeleton={<SkeletonList count={2} height={220} />}>
        {(statement) => (
          <StatementSummary
            statement={statement}
            isLoading={query.isPlaceholderData}
            onSelect={setSelection}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shareButton: { flex: 1, paddingHorizontal: spacing.sm },
});
