import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenCollaboration() {
  const navigation = useNavigation();
  return useCallback(
    collaborationId =>
      navigation.navigate('CollaborationDetail', { collaborationId }),
    [navigation],
  );
}
