export function useScreenViewRecorder() {
  return () => {};
}
