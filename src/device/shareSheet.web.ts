export function hasShareSheet(): boolean {
  return 'share' in navigator;
}

export async function openShareSheet(message: string): Promise<void> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}
