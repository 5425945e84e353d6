/** Also replaces a first fetch that is in flight, which `invalidateQueries` alone would reuse. */
export async function restartQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
