import type { Template } from '@trm/domain/forms/schemas';
import { router } from 'expo-router';

export function openTemplateResults({ id, name }: Template): void {
  router.push({ pathname: '/results', params: { templateId: id, title: name } });
}
