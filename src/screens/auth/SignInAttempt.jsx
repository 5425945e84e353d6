import { createContext, useContext, useState } from 'react';

const SignInAttemptContext = createContext();

/** Holds the password and token between steps. Navigation params can be logged or persisted. */
export function SignInAttemptProvider({ children }) {
  const [attempt, setAttempt] = useState({});
  const updateAttempt = changes =>
    setAttempt(current => ({ ...current, ...changes }));
  return (
    <SignInAttemptContext value={{ ...attempt, updateAttempt }}>
      {children}
    </SignInAttemptContext>
  );
}

/** Returns `{credentials, challengeId, signInResponse, updateAttempt}`. */
export function useSignInAttempt() {
  return useContext(SignInAttemptContext);
}
