import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/controls/OverflowMenu';
import { useFormValues } from './useFormValues';
import { buildUnsavedWork, useUnsavedWork } from './useUnsavedWork';

/** Stores each change on the phone, and asks what to do with the changes on leaving. */
export function UnsavedWorkGuard({ saved }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const form = useForm();
  const values = useFormValues();
  const { saveDraft: storeWork } = useUnsavedWork(saved.id);
  const [leaveAction, setLeaveAction] = useState(null);
  const work = useMemo(() => buildUnsavedWork(values, saved), [values, saved]);

  useEffect(() => {
    storeWork(work);
  }, [storeWork, work]);

  usePreventRemove(Boolean(work), ({ data }) => {
    if (form.getState().submitting) {
      navigation.dispatch(data.action);
      return;
    }
    setLeaveAction(data.action);
  });

  if (!leaveAction) {
    return null;
  }
  return (
    <ActionSheet
      title={t('form.leave.title')}
      onClose={() => setLeaveAction(null)}
      actions={[
        {
          label: t('discard.cancel'),
          icon: 'pencil-outline',
          onPress: () => {},
        },
        {
          label: t('form.leave.later'),
          description: t('form.leave.laterDescription'),
          icon: 'clock-outline',
          onPress: () => navigation.dispatch(leaveAction),
        },
        {
          label: t('form.leave.discard'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => {
            storeWork(undefined);
            navigation.dispatch(leaveAction);
          },
        },
      ]}
    />
  );
}
