import { hasResultScope, resultScopeSchema } from '@trm/domain/results/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ResultsView } from './ResultsView';
import { TemplateChooser } from './TemplateChooser';

const paramsSchema = resultScopeSchema.extend({ title: z.string().min(1).catch('Results') });

export default function ResultsScreen(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  if (!params) return <NotFoundScreen />;
  const { title, ...scope } = params;
  return hasResultScope(scope) ? <ResultsView title={title} scope={scope} /> : <TemplateChooser />;
}
