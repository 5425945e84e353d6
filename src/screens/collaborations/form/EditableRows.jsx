import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/display/Icon';
import { useConfirm } from '../../../components/feedback/ConfirmProvider';
import { ErrorNotice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { LIMITS } from '../../../constants/api';
import { getFieldError } from '../../../utils/validation';
import { useFormValues } from './useFormValues';

/** Returns the ids of the expanded rows. An invalid row cannot collapse, and fixing it leaves it open. */
function useExpandedIds(invalidIds) {
  const [expandedIds, setExpandedIds] = useState([]);
  const collapsedIds = invalidIds.filter(id => !expandedIds.includes(id));
  if (collapsedIds.length > 0) {
    setExpandedIds([...expandedIds, ...collapsedIds]);
  }
  return { expandedIds, expandRow: id => setExpandedIds([id]) };
}

/**
 * The form's list `name`, as cards that expand for editing. Its texts are under `form.<name>`.
 * `Summary` takes `{row}`, and `Editor` takes `{row, path, removeButton}`.
 */
export function EditableRows({
  name,
  createRow,
  validateRow,
  isBlankRow,
  Summary,
  Editor,
  empty,
}) {
  const { t } = useTranslation('collaborations');
  const confirmAction = useConfirm();
  const { input, meta } = useField(name);
  const rows = useFormValues()[name];
  // A string is about the whole list, and an array holds the errors of each row.
  const error = getFieldError(meta);
  const rowErrors = Array.isArray(error) ? error : [];
  const { expandedIds, expandRow } = useExpandedIds(
    rows
      .filter((row, index) => validateRow(row) || rowErrors[index])
      .map(row => row.id),
  );

  function addRow() {
    const row = createRow();
    input.onChange([...rows, row]);
    expandRow(row.id);
  }

  async function removeRow(row) {
    const isConfirmed =
      isBlankRow(row) ||
      (await confirmAction({
        title: t(`form.${name}.removeTitle`),
        message: t(`form.${name}.removeMessage`),
        confirmLabel: t('form.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      input.onChange(rows.filter(other => other.id !== row.id));
    }
  }

  return (
    <View className="gap-3">
      {typeof error === 'string' && <ErrorNotice message={error} />}
      {rows.length === 0 && empty}
      {rows.map((row, index) =>
        expandedIds.includes(row.id) ? (
          <Card key={row.id} className="gap-3 pb-1">
            <Editor
              row={row}
              path={`${name}[${index}]`}
              removeButton={
                <View className="-ml-2 self-start">
                  <Button
                    variant="dangerLink"
                    label={t(`form.${name}.remove`)}
                    onPress={() => removeRow(row)}
                  />
                </View>
              }
            />
          </Card>
        ) : (
          <Card
            key={row.id}
            accessibilityHint={t('actions.edit')}
            onPress={() => expandRow(row.id)}
            className="flex-row items-center gap-3"
          >
            <View className="flex-1">
              <Summary row={row} />
            </View>
            <Icon name="pencil-outline" color="muted" />
          </Card>
        ),
      )}
      {rows.length < LIMITS.CollaborationCreate[name].maxItems && (
        <Button
          variant="secondary"
          icon="plus"
          label={t(`form.${name}.${rows.length > 0 ? 'addAnother' : 'add'}`)}
          onPress={addRow}
        />
      )}
    </View>
  );
}
