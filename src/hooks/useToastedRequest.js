import { useToast } from '../components/feedback/ToastProvider';

/** Returns `awaitWithToast(promise, successMessage, action)`, which also shows a rejection. */
export function useToastedRequest() {
  const showToast = useToast();
  return (promise, successMessage, action) =>
    promise.then(
      () => showToast(successMessage, action),
      error => showToast(error.message),
    );
}
