import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import type { FieldBinding } from '../../../ui/input-form';
import { Row } from '../../../ui/layout';
import { SelectField } from '../../../ui/SelectField';
import { sortedTemplatesAtom } from '../../forms/template-options';

/** Chooses a request type's template, with links into the form builder. */
export function TypeFormField(binding: FieldBinding<string>): ReactNode {
  const templateId = binding.value;
  const options = useAtomValue(sortedTemplatesAtom)
    .filter(({ id, archived }) => !archived || id === templateId)
    .map(({ id, name, fields }) => ({
      value: id,
      label: name,
      description: fields.map(({ label }) => label).join(', '),
    }));
  return (
    <View>
      <SelectField {...binding} label="Form" placeholder="Choose a form" options={options} />
      <Row>
        {templateId !== '' && (
          <Button
            variant="text"
            label="Edit this form"
            onPress={() => router.push(`/settings/templates/${templateId}`)}
          />
        )}
        <Button variant="text" label="New form" onPress={() => router.push('/settings/templates/new')} />
      </Row>
    </View>
  );
}
