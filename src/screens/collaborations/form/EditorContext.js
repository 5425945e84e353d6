import { createContext, useContext } from 'react';

export const EditorContext = createContext();

/** Returns the state and actions that CollaborationEditor shares with its steps. */
export function useEditor() {
  return useContext(EditorContext);
}
