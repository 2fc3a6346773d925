/** Saves `blob` through the browser's downloads, which stand in for the share sheet. */
export function downloadFile({ fileName, blob }: { fileName: string; blob: Blob }): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}
