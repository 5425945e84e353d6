import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADII } from '../../constants/tokens';
import { Button } from '../controls/Button';
import { PageTitle } from '../layout/Headers';
import { CoverableView } from '../layout/SheetStack';

const ConfirmContext = createContext();

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      <CoverableView isCovered={Boolean(request)}>{children}</CoverableView>
      {request && (
        <Dialog
          visible
          onDismiss={() => closeDialog(false)}
          style={styles.dialog}
        >
          <ScrollView>
            <View
              role="alertdialog"
              aria-label={request.title}
              className="gap-5 px-5 pb-5"
            >
              <PageTitle title={request.title} description={request.message} />
              <View className="gap-2">
                <Button
                  label={request.confirmLabel}
                  variant={request.isDestructive ? 'danger' : 'primary'}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  label={request.cancelLabel ?? t('actions.cancel')}
                  variant="secondary"
                  onPress={() => closeDialog(false)}
                />
              </View>
            </View>
          </ScrollView>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/**
 * Returns `confirmAction({title, message, confirmLabel, cancelLabel, isDestructive})`,
 * which resolves to true when the member confirms.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.sheet, maxHeight: '90%' },
});
