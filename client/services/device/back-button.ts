/** A browser's Back belongs to its history. */
export function takeOverBack(_onBack: () => void): () => void {
  return () => undefined;
}
