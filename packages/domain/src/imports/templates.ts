import { memoize } from 'es-toolkit';
import type { Template } from '../forms/schemas';
import { RowError } from './row-error';
import { normaliseText, quoteText } from './text';

export type ImportTemplate = Pick<Template, 'id' | 'name' | 'archived'>;

/** Gives the template's id, or null for blank text, which means a task without a form. */
export type TemplateResolver = (text: string) => string | null | RowError;

export function createTemplateResolver(templates: readonly ImportTemplate[]): TemplateResolver {
  const keyedTemplates = templates.map((template) => ({ ...template, nameKey: normaliseText(template.name) }));
  return memoize((text: string) => {
    const key = normaliseText(text);
    if (key === '') return null;
    const matches = keyedTemplates.filter(({ id, nameKey }) => id === key || nameKey === key);
    const [template, otherTemplate] = matches.filter(({ archived }) => !archived);
    if (otherTemplate) return new RowError('unknown-template', `More than one template is named ${quoteText(text)}.`);
    if (template) return template.id;
    return new RowError(
      'unknown-template',
      matches[0]
        ? `The template ${quoteText(matches[0].name)} is archived.`
        : `No template is named ${quoteText(text)}.`,
    );
  });
}
