import { useSelector } from 'react-redux';
import { getMemberKey } from '../services/storage';
import { selectMemberId } from '../store/session';
import { useStoredValue } from './useStoredValue';

/** The signed-in member's unsent input under `name`. It survives a restart. */
export function useDraft(name) {
  const memberId = useSelector(selectMemberId);
  const { isLoaded, value, saveValue } = useStoredValue(
    getMemberKey(memberId, `draft:${name}`),
  );
  return { isLoaded, draft: value, saveDraft: saveValue };
}
