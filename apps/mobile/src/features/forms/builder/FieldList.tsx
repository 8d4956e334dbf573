import Plus from '@lucide/icons/icons/plus';
import type { FieldErrors } from '@trm/domain/errors';
import { FIELD_TYPES, type FieldType } from '@trm/domain/forms/schemas';
import { useState, type ReactNode } from 'react';
import Sortable from 'react-native-sortables';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { FieldFrame } from '../../../ui/FieldFrame';
import { Row } from '../../../ui/layout';
import { SPACE } from '../../../ui/theme';
import { createFieldDraft, FIELD_TYPE_LABELS, type FieldDraft } from './field-drafts';
import { FieldCard } from './FieldCard';
import { FieldSettings } from './FieldSettings';

interface FieldListProps {
  drafts: FieldDraft[];
  /** Keyed by paths such as `fields.0.label`. */
  errors: FieldErrors;
  onChange: (drafts: FieldDraft[]) => void;
}

export function FieldList({ drafts, errors, onChange }: FieldListProps): ReactNode {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [draftToDelete, setDraftToDelete] = useState<FieldDraft | null>(null);

  const addField = (type: FieldType): void => {
    const draft = createFieldDraft(type);
    setExpandedId(draft.id);
    onChange([...drafts, draft]);
  };
  const replaceField = (draft: FieldDraft): void => {
    setExpandedId(draft.id);
    onChange(drafts.map((otherDraft) => (otherDraft.id === draft.id ? draft : otherDraft)));
  };
  const moveField = (draft: FieldDraft, toIndex: number): void => {
    const otherDrafts = drafts.filter(({ id }) => id !== draft.id);
    onChange([...otherDrafts.slice(0, toIndex), draft, ...otherDrafts.slice(toIndex)]);
  };

  return (
    <>
      <Sortable.Grid
        data={drafts}
        customHandle
        rowGap={SPACE.sm}
        dragActivationDelay={0}
        // By default, a drag that has moved 5 dp before its activation timer fires is abandoned.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ data }) => onChange(data)}
        renderItem={({ item: draft, index }) => (
          <FieldCard
            draft={draft}
            isExpanded={
              draft.id === expandedId || Object.keys(errors).some((path) => path.startsWith(`fields.${index}.`))
            }
            isFirst={index === 0}
            isLast={index === drafts.length - 1}
            onToggle={() => setExpandedId(draft.id === expandedId ? null : draft.id)}
            onMove={(offset) => moveField(draft, index + offset)}
            onDelete={() => setDraftToDelete(draft)}
          >
            <FieldSettings
              draft={draft}
              getError={(name) => errors[`fields.${index}.${name}`]}
              onChange={replaceField}
            />
          </FieldCard>
        )}
      />
      <FieldFrame label="Add a field" error={errors.fields}>
        <Row wrap role="group" aria-label="Add a field">
          {FIELD_TYPES.map((type) => (
            <Button key={type} label={FIELD_TYPE_LABELS[type]} icon={Plus} onPress={() => addField(type)} />
          ))}
        </Row>
      </FieldFrame>
      {draftToDelete && (
        <ConfirmDialog
          title="Delete this field?"
          message="Tasks and requests that already exist keep it."
          confirmLabel="Delete"
          onConfirm={() => onChange(drafts.filter(({ id }) => id !== draftToDelete.id))}
          onClose={() => setDraftToDelete(null)}
        />
      )}
    </>
  );
}
