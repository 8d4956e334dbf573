import CheckCheck from '@lucide/icons/icons/check-check';
import { resultSummarySchema, type ResultScope } from '@trm/domain/results/schemas';
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { ActionBar, Screen } from '../../ui/Screen';
import { ErrorState, LoadingState } from '../../ui/states';
import { ExportButton } from '../exports/ExportButton';
import { useServerQuery } from '../sync/server-data';
import { NoMatches } from '../tasks/list/NoMatches';
import { NoResults } from './NoResults';
import { DEFAULT_RESULT_CHOICES, ResultFilterBar, toResultFilter } from './ResultFilterBar';
import { ResultTable } from './table/ResultTable';
import { useAcceptance } from './use-acceptance';
import { useResultRows } from './use-result-rows';

export function ResultsView({ title, scope }: { title: string; scope: ResultScope }): ReactNode {
  const [choices, setChoices] = useState(DEFAULT_RESULT_CHOICES);
  const filter = { ...toResultFilter(choices, useNow()), ...scope };
  const rows = useResultRows(filter);
  const summary = useServerQuery({ path: '/results/summary', query: filter, schema: resultSummarySchema });
  const { canAccept, openAcceptDialog, acceptDialog } = useAcceptance();
  const acceptableRows = rows.items.filter(canAccept);

  const retryQueries = (): void => {
    rows.retry();
    void summary.refetch();
  };

  const renderContent = (): ReactNode => {
    if (summary.data && rows.items.length > 0) {
      return (
        <ResultTable
          scrollKey={choices}
          columns={summary.data.columns}
          rows={rows}
          canAccept={canAccept}
          onAccept={openAcceptDialog}
        />
      );
    }
    const error = rows.error ?? summary.error;
    if (error) return <ErrorState error={error} onRetry={retryQueries} />;
    if (rows.isLoading || summary.isPending) return <LoadingState />;
    if (isEqual(choices, DEFAULT_RESULT_CHOICES)) return <NoResults templateId={scope.templateId} />;
    return <NoMatches onClear={() => setChoices(DEFAULT_RESULT_CHOICES)} />;
  };

  return (
    <Screen
      title={title}
      layout="fill"
      footer={
        <ActionBar>
          {acceptableRows.length > 0 && (
            <Button
              label={`Accept ${formatCount(acceptableRows.length, 'task')}`}
              icon={CheckCheck}
              onPress={() => openAcceptDialog(acceptableRows)}
            />
          )}
          <ExportButton variant="primary" label="Export" path="/responses/export" query={filter} />
        </ActionBar>
      }
    >
      <ResultFilterBar choices={choices} summary={summary.data} onChange={setChoices} />
      {renderContent()}
      {acceptDialog}
    </Screen>
  );
}
