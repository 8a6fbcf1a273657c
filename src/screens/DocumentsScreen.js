import { useTranslation } from 'react-i18next';

import { DocumentCard } from '../components/documents/DocumentCard';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/SkeletonList';
import { Text } from '../components/Text';
import { useDocuments } from '../hooks/useDocuments';

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDocuments();

  return (
    <Screen title={t('documents.title')} onRefresh={query.refetch}>
      <Text color="textSecondary">{t('documents.message')}</Text>
      <QueryView query={query} skeleton={<SkeletonList height={148} />}>
        {(documents) =>
          documents.map((document) => (
            <DocumentCard
              key={document.kind}
              document={document}
              onUpload={() => navigation.navigate('DocumentPhoto', { kind: document.kind })}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
