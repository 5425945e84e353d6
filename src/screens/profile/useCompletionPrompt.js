import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCompletion } from '../../api/completion';

/** Opens Completed for a team member who has not seen it. `collaboration` may be undefined. */
export function useCompletionPrompt(collaboration) {
  const navigation = useNavigation();
  const collaborationId = collaboration?.id;
  const isEnabled = useIsFocused() && collaboration?.status === 'completed';
  const { data } = useCompletion(collaborationId, { enabled: isEnabled });
  const shouldOpen = isEnabled && data?.isSeen === false;

  useEffect(() => {
    if (shouldOpen) {
      navigation.navigate('Completed', { collaborationId });
    }
  }, [navigation, collaborationId, shouldOpen]);
}
